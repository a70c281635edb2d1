import { useTranslation } from 'react-i18next';
import { shiftDate } from '../../domain/dates';
import { copyPreviousWeek } from '../../domain/plan/scheduling';
import { buildWeek } from '../../domain/plan/views';
import { useCopyPreviousWeek } from '../../hooks/plan/usePlanActions';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectPlanIndex } from '../../store/planSelectors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** For a week without items. Offers to copy the week before `date` if that would add any. */
export function EmptyWeekPrompt({ date }: { date: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const index = useAppSelector(selectPlanIndex);
  const copyWeek = useCopyPreviousWeek();
  const previousEntries = buildWeek(index, shiftDate(date, -7), today).flatMap(
    (day) => day.entries,
  );
  const canCopy = copyPreviousWeek(previousEntries, date, index.periods).length > 0;

  if (!canCopy)
    return <Banner tone="primary" icon="calendar-outline" message={t('plan.emptyWeek')} />;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="copy-outline"
      label={t('plan.tools.copyWeek')}
      onPress={() => copyWeek(date)}
    />
  );
}
