import { useTranslation } from 'react-i18next';
import type { PlanDay } from '../../domain/plan/views';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { HeroCard } from '../ui/HeroCard';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function TodayCard({ day }: { day: PlanDay }) {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const total = day.entries.length;
  const count = day.pendingEntries.length;
  const progressLabel = t('plan.doneCount', { done: total - count, count: total });
  const idleTitle = t(day.isDayOff ? 'plan.dayOff' : 'plan.today.unplanned');
  return (
    <HeroCard watermark="sunny">
      <Text variant="section" color="onBrandSecondary">
        {format(day.date, 'weekdayDayMonth')}
      </Text>
      <Text role="heading" variant="heading" weight="bold" color="onBrand">
        {total > 0 ? t('plan.today.remaining', { count }) : idleTitle}
      </Text>
      {total > 0 && (
        <>
          <ProgressBar tone="onBrand" label={progressLabel} value={total - count} total={total} />
          <Text variant="metadata" color="onBrandSecondary">
            {progressLabel}
          </Text>
        </>
      )}
    </HeroCard>
  );
}
