/** School-day arithmetic. Its loops count days since the epoch, and format only the result. */
import { MAX_DATE } from '../../config/limits';
import { convertToDate, convertToDay, type DateRange } from '../dates';
import type { Fields } from '../entities';
import { CodedError } from '../failures';

/** ISO weekdays: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];

export type DaysOff = Fields<'nonSchoolPeriods'>;

/** The days on which one child has school. */
export interface Calendar {
  weekdays: number[];
  daysOff: { firstDay: number; lastDay: number }[];
}

export function getWeekday(date: string): number {
  return calculateWeekday(convertToDay(date));
}

/** Day 0, 1970-01-01, was a Thursday. Earlier days are negative. */
function calculateWeekday(day: number): number {
  return (((day % 7) + 10) % 7) + 1;
}

/** A period without a child applies to the family. A null `childId` matches only those. */
function appliesToChild(period: DaysOff, childId: string | null): boolean {
  return period.childId === null || period.childId === childId;
}

export function isDayOff(periods: DaysOff[], childId: string | null, date: string): boolean {
  return periods.some(
    (period) =>
      appliesToChild(period, childId) && date >= period.startDate && date <= period.endDate,
  );
}

export function buildCalendar(
  periods: DaysOff[],
  childId: string | null,
  weekdays = SCHOOL_WEEKDAYS,
): Calendar {
  const daysOff = periods
    .filter((period) => appliesToChild(period, childId))
    .map(({ startDate, endDate }) => ({
      firstDay: convertToDay(startDate),
      lastDay: convertToDay(endDate),
    }));
  return { weekdays, daysOff };
}

function collectDays(calendar: Calendar, firstDay: number, lastDay: number, maxCount: number) {
  const days = [];
  for (let day = firstDay; day <= lastDay && days.length < maxCount; day++) {
    if (!calendar.weekdays.includes(calculateWeekday(day))) continue;
    const period = calendar.daysOff.find((entry) => day >= entry.firstDay && day <= entry.lastDay);
    if (period) day = period.lastDay;
    else days.push(day);
  }
  return days;
}

function takeDays(calendar: Calendar, firstDay: number, count: number): number[] {
  const days = collectDays(calendar, firstDay, convertToDay(MAX_DATE), count);
  if (days.length < count) {
    throw new CodedError('plan_out_of_range', `Fewer than ${count} school days until ${MAX_DATE}`);
  }
  return days;
}

/** The first `count` school dates on or after `startDate`. */
export function takeSchoolDates(calendar: Calendar, startDate: string, count: number): string[] {
  return takeDays(calendar, convertToDay(startDate), count).map(convertToDate);
}

/** The `count`th school date after `date`, or `date` itself for 0. */
export function addSchoolDays(calendar: Calendar, date: string, count: number): string {
  const day = convertToDay(date);
  return convertToDate(takeDays(calendar, day + 1, count).at(-1) ?? day);
}

export function listSchoolDates(calendar: Calendar, range: DateRange, maxCount: number): string[] {
  const [firstDay, lastDay] = [convertToDay(range.startDate), convertToDay(range.endDate)];
  return collectDays(calendar, firstDay, lastDay, maxCount).map(convertToDate);
}

export function countSchoolDays(calendar: Calendar, { startDate, endDate }: DateRange): number {
  return collectDays(calendar, convertToDay(startDate), convertToDay(endDate), Infinity).length;
}

export function listDates(range: DateRange): string[] {
  return listSchoolDates({ weekdays: WEEKDAYS, daysOff: [] }, range, Infinity);
}
