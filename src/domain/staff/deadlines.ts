import { differenceInCalendarDays, parseISO } from 'date-fns';

/** Negative once the deadline has passed. */
export function countDaysLeft(dueAt: string, today: string): number {
  return differenceInCalendarDays(parseISO(dueAt), parseISO(today));
}
