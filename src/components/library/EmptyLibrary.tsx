import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { brandColors } from '../../config/colors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';

export function EmptyLibrary({ onRefresh }: { onRefresh: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={
        <Illustration>
          <Path d="M54 44h22v70H54zM54 58h22M54 100h22" />
          <Path d="M82 30h26v84H82z" fill={brandColors.accent} />
          <Path d="M114 50l20-6 20 64-20 6zM40 114h124" />
        </Illustration>
      }
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('library.empty.refresh')}
        onPress={onRefresh}
      />
    </EmptyState>
  );
}
