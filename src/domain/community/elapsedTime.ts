import { differenceInMinutes, parseISO } from 'date-fns';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export interface ElapsedTime {
  unit: 'now' | 'minutes' | 'hours';
  count: number;
}

/** Null after a day, when a date says more. A time ahead of the phone's clock counts as now. */
export function measureElapsedTime(instant: string, now = new Date()): ElapsedTime | null {
  const minutes = differenceInMinutes(now, parseISO(instant));
  if (minutes < 1) return { unit: 'now', count: 0 };
  if (minutes < MINUTES_PER_HOUR) return { unit: 'minutes', count: minutes };
  if (minutes >= MINUTES_PER_DAY) return null;
  return { unit: 'hours', count: Math.floor(minutes / MINUTES_PER_HOUR) };
}
