import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Touchable, type TouchableProps } from './Touchable';

interface TabProps extends TouchableProps {
  index: number;
  tabCount: number;
}

/** iOS has no trait for the `tab` role, so VoiceOver would read a tab as plain text. */
export function Tab({ index, tabCount, ...props }: TabProps) {
  const { t } = useTranslation();
  const position = t('common.tabPosition', { number: index + 1, total: tabCount });
  return (
    <Touchable
      role="tab"
      aria-valuetext={Platform.OS === 'ios' ? position : undefined}
      {...props}
    />
  );
}
