/** What Today, Week and Month show. Only the days on screen are sorted. */
import { getMonthRange, getWeekRange } from '../dateRanges';
import { getWeekday, isDayOff, listDates, type DaysOff } from './calendar';
import { compareEntries, isPending, type EntryStatus, type PlanEntry } from './entries';

/** The plan of one child, or of the family when `childId` is null. */
export interface PlanIndex {
  childId: string | null;
  entriesByDate: Map<string, PlanEntry[]>;
  periods: DaysOff[];
}

export interface PlanDay {
  date: string;
  entries: PlanEntry[];
  pendingEntries: PlanEntry[];
  /** Null for a day without items. */
  status: EntryStatus | null;
  isDayOff: boolean;
}

export function buildDay(index: PlanIndex, date: string, today: string): PlanDay {
  const entries = [...(index.entriesByDate.get(date) ?? [])].sort(compareEntries);
  const pendingEntries = entries.filter(isPending);
  const pendingStatus = date < today ? 'overdue' : 'pending';
  const status = pendingEntries.length > 0 ? pendingStatus : 'done';
  return {
    date,
    entries,
    pendingEntries,
    status: entries.length > 0 ? status : null,
    isDayOff: isDayOff(index.periods, index.childId, date),
  };
}

/** Oldest first. */
export function listOverdueEntries({ entriesByDate }: PlanIndex, today: string): PlanEntry[] {
  return [...entriesByDate.keys()]
    .filter((date) => date < today)
    .sort()
    .flatMap((date) => entriesByDate.get(date)?.filter(isPending).sort(compareEntries) ?? []);
}

/** Monday to Sunday of the week that holds `date`. */
export function buildWeek(index: PlanIndex, date: string, today: string): PlanDay[] {
  return listDates(getWeekRange(date)).map((weekDate) => buildDay(index, weekDate, today));
}

/** Rows of seven cells from Monday. A cell outside the month is null. */
export function buildMonth(index: PlanIndex, date: string, today: string): (PlanDay | null)[][] {
  const range = getMonthRange(date);
  const days = listDates(range).map((monthDate) => buildDay(index, monthDate, today));
  const offset = getWeekday(range.startDate) - 1;
  return Array.from({ length: Math.ceil((offset + days.length) / 7) }, (_row, rowIndex) =>
    Array.from(
      { length: 7 },
      (_cell, cellIndex) => days[rowIndex * 7 + cellIndex - offset] ?? null,
    ),
  );
}
