import { getSchoolYearRange, getYear, isWithinRange, shiftDate } from '../dates';

/** A streak that ended on Friday still shows on Monday. */
const STREAK_END_OFFSETS = [0, -1, -2, -3];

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

/** The latest run of consecutive days with a record, unless it ended over three days ago. */
function countStreakDays(dates: Set<string>, today: string): number {
  const recentDates = STREAK_END_OFFSETS.map((offset) => shiftDate(today, offset));
  let date = recentDates.find((recentDate) => dates.has(recentDate)) ?? today;
  let dayCount = 0;
  while (dates.has(date)) {
    dayCount++;
    date = shiftDate(date, -1);
  }
  return dayCount;
}
