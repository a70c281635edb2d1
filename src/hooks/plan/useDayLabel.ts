import { useTranslation } from 'react-i18next';
import type { PlanDay } from '../../domain/plan/views';
import { useDateFormatter } from '../useDateFormatter';

/** Returns the function that words a calendar cell for a screen reader. */
export function useDayLabel() {
  const { t } = useTranslation();
  const { format } = useDateFormatter();

  return function describeDay(day: PlanDay): string {
    const parts = [
      format(day.date, 'weekdayDayMonth'),
      t('plan.itemCount', { count: day.entries.length }),
      day.status !== null && day.status !== 'pending' && t(`plan.statuses.${day.status}`),
      day.isDayOff && t('plan.dayOff'),
    ];
    return parts.filter(Boolean).join(', ');
  };
}
