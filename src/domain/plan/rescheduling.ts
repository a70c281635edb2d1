/** Rules that move pending items. Each returns the moves, for a preview and then one save. */
import { z } from 'zod';
import { groupBy } from '../arrays';
import { buildUpdate, type Change } from '../changes';
import { dateRangeSchema } from '../dateRanges';
import { isWithinRange, shiftDate } from '../dates';
import {
  addSchoolDays,
  buildCalendar,
  countSchoolDays,
  type Calendar,
  type DaysOff,
} from './calendar';
import { filterByChild, isPending, type PlanEntry } from './entries';

export const MAX_POSTPONE_DAY_COUNT = 60;

export interface Move {
  entry: PlanEntry;
  dueDate: string;
}

export const postponeFormSchema = z.object({
  childId: z.string().nullable(),
  startDate: z.string(),
  dayCount: z.number().min(1, 'out_of_range').max(MAX_POSTPONE_DAY_COUNT, 'out_of_range'),
});

export type Postponement = z.output<typeof postponeFormSchema>;

export const daysOffFormSchema = dateRangeSchema.safeExtend({ childId: z.string().nullable() });

function listPendingEntries(entries: PlanEntry[], childId: string | null, startDate: string) {
  return filterByChild(entries, childId).filter(
    (entry) => isPending(entry) && entry.item.dueDate >= startDate,
  );
}

/** Maps each child's dates once, and keeps the entries whose date changes. */
function mapDates(
  entries: PlanEntry[],
  periods: DaysOff[],
  createMapping: (calendar: Calendar) => (date: string) => string,
): Move[] {
  return [...groupBy(entries, ({ item }) => item.childId)].flatMap(([childId, childEntries]) => {
    const mapDate = createMapping(buildCalendar(periods, childId));
    return [...groupBy(childEntries, ({ item }) => item.dueDate)].flatMap(([date, dayEntries]) => {
      const dueDate = mapDate(date);
      return dueDate === date ? [] : dayEntries.map((entry) => ({ entry, dueDate }));
    });
  });
}

export function postponeEntries(
  entries: PlanEntry[],
  { childId, startDate, dayCount }: Postponement,
  periods: DaysOff[],
): Move[] {
  return mapDates(
    listPendingEntries(entries, childId, startDate),
    periods,
    (calendar) => (date) => addSchoolDays(calendar, date, dayCount),
  );
}

/**
 * The postponement that resumes the plan today from the first of `overdueEntries`, which are
 * oldest first. It is for one child when only that child is behind.
 */
export function suggestPostponement(
  overdueEntries: PlanEntry[],
  today: string,
  periods: DaysOff[],
): Postponement {
  const [firstChildId = null, ...otherChildIds] = new Set(
    overdueEntries.map(({ item }) => item.childId),
  );
  const childId = otherChildIds.length === 0 ? firstChildId : null;
  const firstOverdueDate = overdueEntries[0]?.item.dueDate ?? today;
  const missedDayCount = countSchoolDays(buildCalendar(periods, childId), {
    startDate: shiftDate(firstOverdueDate, 1),
    endDate: shiftDate(today, -1),
  });
  const dayCount = Math.min(missedDayCount + 1, MAX_POSTPONE_DAY_COUNT);
  return { childId, startDate: firstOverdueDate, dayCount };
}

/**
 * Moves pending items out of `daysOff`. Later items of their units follow by the number of school
 * days lost, so that lessons stay in order. Other units keep their dates.
 */
export function clearDaysOff(entries: PlanEntry[], daysOff: DaysOff, periods: DaysOff[]): Move[] {
  const { childId, startDate, endDate } = daysOff;
  const candidates = listPendingEntries(entries, childId, startDate);
  const unitIds = new Set(
    candidates
      .filter(({ item }) => isWithinRange(item.dueDate, daysOff))
      .map(({ unit }) => unit.id),
  );
  const affectedEntries = candidates.filter(({ unit }) => unitIds.has(unit.id));

  return mapDates(affectedEntries, periods, (calendar) => {
    const lostDayCount = countSchoolDays(calendar, daysOff);
    const resumeDate = addSchoolDays(calendar, endDate, 1);
    return (date) => {
      const dueDate =
        date > endDate
          ? addSchoolDays(calendar, date, lostDayCount)
          : addSchoolDays(
              calendar,
              endDate,
              countSchoolDays(calendar, { startDate, endDate: date }),
            );
      return dueDate < resumeDate ? resumeDate : dueDate;
    };
  });
}

export function buildMoveUpdates(moves: Move[]): Change[] {
  return moves.map(({ entry, dueDate }) => buildUpdate('planItems', entry.item, { dueDate }));
}
