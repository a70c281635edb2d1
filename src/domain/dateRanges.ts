import { endOfISOWeek, endOfMonth, parseISO, startOfISOWeek, startOfMonth } from 'date-fns';
import { z } from 'zod';
import { getSchoolYearRange, getYear, toDateString, type DateRange } from './dates';

export const dateRangeSchema = z
  .object({ startDate: z.string(), endDate: z.string() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'end_before_start',
  });

/** Monday to Sunday. */
export function getWeekRange(date: string): DateRange {
  const day = parseISO(date);
  return { startDate: toDateString(startOfISOWeek(day)), endDate: toDateString(endOfISOWeek(day)) };
}

export function getMonthRange(date: string): DateRange {
  const day = parseISO(date);
  return { startDate: toDateString(startOfMonth(day)), endDate: toDateString(endOfMonth(day)) };
}

export function buildRecentRanges(today: string) {
  return [
    { name: 'thisWeek', range: getWeekRange(today) },
    { name: 'thisMonth', range: getMonthRange(today) },
    { name: 'thisYear', range: getSchoolYearRange(getYear(today)) },
    { name: 'lastYear', range: getSchoolYearRange(getYear(today) - 1) },
  ] as const;
}
