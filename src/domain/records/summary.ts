import { getSchoolYearRange, getYear, isWithinRange, shiftDate } from '../dates';

export interface YearSummary {
  year: number;
  recordCount: number;
  taughtDayCount: number;
  streakDayCount: number;
}

export function summarizeSchoolYear(records: { date: string }[], today: string): YearSummary {
  const year = getYear(today);
  const range = getSchoolYearRange(year);
  const dates = new Set<string>();
  let recordCount = 0;
  for (const { date } of records) {
    dates.add(date);
    if (isWithinRange(date, range)) recordCount++;
  }
  return {
    year,
    recordCount,
    taughtDayCount: [...dates].filter((date) => isWithinRange(date, range)).length,
    streakDayCount: countStreakDays(dates, today),
  };
}

/** Consecutive days with a record. Today having none yet does not end the streak. */
function countStreakDays(dates: Set<string>, today: string): number {
  let date = dates.has(today) ? today : shiftDate(today, -1);
  let dayCount = 0;
  while (dates.has(date)) {
    dayCount++;
    date = shiftDate(date, -1);
  }
  return dayCount;
}
