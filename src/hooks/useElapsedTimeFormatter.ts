import { useTranslation } from 'react-i18next';
import { measureElapsedTime } from '../domain/community/elapsedTime';
import { toDateString } from '../domain/dates';
import { useDateFormatter } from './useDateFormatter';

/** Returns a function that words an instant as "Just now", "25 min", "2 h" or its date. */
export function useElapsedTimeFormatter(): (instant: string) => string {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormatter();
  return (instant) => {
    const elapsed = measureElapsedTime(instant);
    if (!elapsed) return formatRelativeDate(toDateString(new Date(instant)));
    return t(`community.elapsed.${elapsed.unit}`, { amount: elapsed.count });
  };
}
