import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ui/ActionSheet';
import type { PlanEntry } from '../../domain/plan/entries';
import { suggestPostponement } from '../../domain/plan/rescheduling';
import { selectPeriods } from '../../store/planSelectors';
import { useAppSelector } from '../useStore';
import { useToday } from '../useToday';
import { useMoveEntries } from './usePlanActions';

/** The two ways to recover from `overdueEntries`, which are oldest first. */
export function useRescheduleActions(overdueEntries: PlanEntry[]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const moveEntries = useMoveEntries();
  const periods = useAppSelector(selectPeriods);

  const resumeAction: SheetAction = {
    label: t('plan.tools.resume'),
    subtitle: t('plan.tools.resumeHint'),
    icon: 'play-forward-outline',
    onPress: () =>
      navigation.navigate('Postpone', suggestPostponement(overdueEntries, today, periods)),
  };
  const moveOverdueAction: SheetAction = {
    label: t('plan.tools.moveOverdue'),
    subtitle: t('plan.itemCount', { count: overdueEntries.length }),
    icon: 'today-outline',
    isDisabled: overdueEntries.length === 0,
    onPress: () => moveEntries(overdueEntries, today),
  };
  return { resumeAction, moveOverdueAction };
}
