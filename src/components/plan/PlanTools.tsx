import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getWeekRange } from '../../domain/dateRanges';
import { buildDay, listOverdueEntries } from '../../domain/plan/views';
import { useCompleteEntries, useCopyPreviousWeek } from '../../hooks/plan/usePlanActions';
import { useRescheduleActions } from '../../hooks/plan/useRescheduleActions';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectPlanIndex } from '../../store/planSelectors';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

/** The bulk actions. They apply to `date` and to the child that the plan is filtered by. */
export function PlanTools({ date }: { date: string }) {
  const { t } = useTranslation();
  const { formatRange, formatRelativeDate } = useDateFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const index = useAppSelector(selectPlanIndex);
  const overdueEntries = useMemo(() => listOverdueEntries(index, today), [index, today]);
  const { moveOverdueAction } = useRescheduleActions(overdueEntries);
  const completeEntries = useCompleteEntries();
  const copyPreviousWeek = useCopyPreviousWeek();
  const [isOpen, setIsOpen] = useState(false);
  const { pendingEntries } = buildDay(index, date, today);
  const pendingLabel = t('plan.itemCount', { count: pendingEntries.length });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('plan.tools.title')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('plan.tools.title')}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('plan.tools.postpone'),
            subtitle: t('plan.tools.postponeHint'),
            icon: 'play-forward-outline',
            onPress: () =>
              navigation.navigate('Postpone', {
                childId: index.childId,
                startDate: date,
                dayCount: 1,
              }),
          },
          moveOverdueAction,
          {
            label: t('plan.daysOff.title'),
            subtitle: t('plan.tools.daysOffHint'),
            icon: 'cafe-outline',
            onPress: () => navigation.navigate('DaysOff', { date }),
          },
          {
            label: t('plan.tools.completeDay'),
            subtitle: `${formatRelativeDate(date)} · ${pendingLabel}`,
            icon: 'checkmark-done',
            isDisabled: pendingEntries.length === 0,
            onPress: () => completeEntries(pendingEntries),
          },
          {
            label: t('plan.tools.copyWeek'),
            subtitle: t('plan.tools.copyWeekHint', { range: formatRange(getWeekRange(date)) }),
            icon: 'copy-outline',
            onPress: () => copyPreviousWeek(date),
          },
          {
            label: t('plan.units.title'),
            subtitle: t('plan.tools.unitsHint'),
            icon: 'albums-outline',
            onPress: () => navigation.navigate('Units'),
          },
        ]}
      />
    </>
  );
}
