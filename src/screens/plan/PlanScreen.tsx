import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/TabHeader';
import { Screen } from '../../components/ui/Screen';

export function PlanScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Plan')} />}>{null}</Screen>;
}
