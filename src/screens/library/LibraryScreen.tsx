import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/TabHeader';
import { Screen } from '../../components/ui/Screen';

export function LibraryScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Library')} />}>{null}</Screen>;
}
