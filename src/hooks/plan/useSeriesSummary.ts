import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../useDateFormatter';

/** The number of items and their period, or null for no dates. */
export function useSeriesSummary(sortedDates: string[]): string | null {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const [startDate, endDate] = [sortedDates[0], sortedDates.at(-1)];
  if (!startDate || !endDate) return null;
  const period = formatRange({ startDate, endDate });
  return `${t('plan.itemCount', { count: sortedDates.length })} · ${period}`;
}
