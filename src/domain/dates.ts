/** Calendar dates are `YYYY-MM-DD` strings, which no time zone shifts and which sort as text. */
import { format } from 'date-fns';

const DAY_MS = 24 * 60 * 60 * 1000;

export interface DateRange {
  startDate: string;
  endDate: string;
}

export function toDateString(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toDateString(new Date());
}

/** Days since 1970-01-01, counted in UTC, where every day is equally long. */
export function convertToDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function convertToDate(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** date-fns takes ten times as long. */
export function shiftDate(date: string, dayCount: number): string {
  return convertToDate(convertToDay(date) + dayCount);
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function getSchoolYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function isWithinRange(date: string, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** Whole years. Someone born on 29 February turns a year older on 1 March in a common year. */
export function calculateAge(birthDate: string, today: string): number {
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return getYear(today) - getYear(birthDate) - (hasHadBirthday ? 0 : 1);
}
