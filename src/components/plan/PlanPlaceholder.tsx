import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasSnapshot } from '../../store/entitySelectors';
import { FirstPullState } from '../sync/FirstPullState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PlanIllustration } from './PlanIllustration';

/** What the plan shows while there is no unit. */
export function PlanPlaceholder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useAppSelector(selectHasSnapshot)) return <FirstPullState />;
  return (
    <EmptyState
      illustration={<PlanIllustration />}
      title={t('plan.empty.title')}
      message={t('plan.empty.message')}
    >
      <Button
        icon="add"
        label={t('plan.units.new')}
        onPress={() => navigation.navigate('UnitEditor', {})}
      />
      <Button
        variant="secondary"
        label={t('plan.empty.addItem')}
        onPress={() => navigation.navigate('PlanItemEditor', {})}
      />
    </EmptyState>
  );
}
