/** Rules that add items. Each returns the new items, for a preview and then one save. */
import { z } from 'zod';
import type { Lesson } from '../../generated/api';
import { buildCreation, type Change } from '../changes';
import { getWeekRange } from '../dateRanges';
import { isWithinRange, shiftDate, type DateRange } from '../dates';
import type { Fields } from '../entities';
import { CodedError } from '../failures';
import {
  buildCalendar,
  isDayOff,
  listSchoolDates,
  SCHOOL_WEEKDAYS,
  takeSchoolDates,
  type DaysOff,
} from './calendar';
import { compareEntries, isPending, STEPS, type PlanEntry } from './entries';

export const MAX_SERIES_ITEM_COUNT = 1000;

export type NewItem = Fields<'planItems'>;

export const scheduleFormSchema = z.object({
  steps: z.array(z.enum(STEPS)).min(1, 'step_required'),
  /** Whether a day holds a whole lesson or one of its steps. */
  pace: z.enum(['lesson', 'step']),
  weekdays: z.array(z.number()).min(1, 'weekday_required'),
  startDate: z.string(),
  includesPlannedLessons: z.boolean(),
});

export type ScheduleOptions = z.output<typeof scheduleFormSchema>;

interface UnitPlan {
  childId: string;
  /** In the unit's order. */
  lessons: Lesson[];
  plannedItems: NewItem[];
}

/** Continues a unit that has items with the same steps, from the day after the last of them. */
export function suggestSchedule(plannedItems: NewItem[], today: string): ScheduleOptions {
  const plannedSteps = STEPS.filter((step) => plannedItems.some((item) => item.step === step));
  const lastDate = plannedItems
    .map(({ dueDate }) => dueDate)
    .sort()
    .at(-1);
  return {
    steps: plannedSteps.length > 0 ? plannedSteps : ['theory'],
    pace: 'lesson',
    weekdays: SCHOOL_WEEKDAYS,
    startDate: lastDate && lastDate >= today ? shiftDate(lastDate, 1) : today,
    includesPlannedLessons: false,
  };
}

/** Spreads the lessons, in their order, over the chosen weekdays that are not days off. */
export function scheduleUnit(unit: UnitPlan, options: ScheduleOptions, periods: DaysOff[]) {
  const { childId, plannedItems } = unit;
  const plannedLessonIds = new Set(plannedItems.map(({ lessonId }) => lessonId));
  const steps = STEPS.filter((step) => options.steps.includes(step));
  const undatedItems = unit.lessons
    .filter(({ id }) => options.includesPlannedLessons || !plannedLessonIds.has(id))
    .flatMap((lesson) => steps.map((step) => ({ childId, lessonId: lesson.id, step })));
  const itemCount = undatedItems.length;
  if (itemCount > MAX_SERIES_ITEM_COUNT) {
    throw new CodedError('schedule_too_long', `${itemCount} items exceed ${MAX_SERIES_ITEM_COUNT}`);
  }

  const itemsPerDay = options.pace === 'lesson' ? steps.length : 1;
  const calendar = buildCalendar(periods, childId, options.weekdays);
  const dates = takeSchoolDates(calendar, options.startDate, itemCount / itemsPerDay);
  const items = dates.flatMap((dueDate, index) =>
    undatedItems
      .slice(index * itemsPerDay, (index + 1) * itemsPerDay)
      .map((item) => ({ ...item, dueDate })),
  );
  return omitPlannedItems(items, plannedItems);
}

/** The dates of a repeating item: the chosen weekdays of `range`, less the child's days off. */
export function listSeriesDates(
  childId: string,
  weekdays: number[],
  range: DateRange,
  periods: DaysOff[],
): string[] {
  const calendar = buildCalendar(periods, childId, weekdays);
  const dates = listSchoolDates(calendar, range, MAX_SERIES_ITEM_COUNT + 1);
  if (dates.length > MAX_SERIES_ITEM_COUNT) {
    throw new CodedError('series_too_long', `Series exceeds ${MAX_SERIES_ITEM_COUNT} items`);
  }
  if (dates.length === 0) {
    throw new CodedError('series_empty', `No date from ${range.startDate} to ${range.endDate}`);
  }
  return dates;
}

function buildItemKey({ lessonId, step, dueDate }: NewItem): string {
  return `${lessonId} ${step} ${dueDate}`;
}

/** Drops the items that the plan already holds, so that repeating an action adds nothing twice. */
export function omitPlannedItems(items: NewItem[], plannedItems: NewItem[]): NewItem[] {
  const plannedKeys = new Set(plannedItems.map(buildItemKey));
  return items.filter((item) => !plannedKeys.has(buildItemKey(item)));
}

/** The previous week's items, done or not, on the same weekdays of the week that holds `date`. */
export function copyPreviousWeek(entries: PlanEntry[], date: string, periods: DaysOff[]) {
  const previousWeek = getWeekRange(shiftDate(date, -7));
  const copies = entries
    .filter(({ item }) => isWithinRange(item.dueDate, previousWeek))
    .sort(compareEntries)
    .map(({ item: { childId, lessonId, step, dueDate } }) => ({
      childId,
      lessonId,
      step,
      dueDate: shiftDate(dueDate, 7),
    }))
    .filter((copy) => !isDayOff(periods, copy.childId, copy.dueDate));
  return omitPlannedItems(
    copies,
    entries.map(({ item }) => item),
  );
}

/** The pending items of the same lesson and step that come after `entry`. */
export function findLaterRepeats(entries: PlanEntry[], { item }: PlanEntry): PlanEntry[] {
  return entries.filter(
    (other) =>
      isPending(other) &&
      other.item.lessonId === item.lessonId &&
      other.item.step === item.step &&
      other.item.dueDate > item.dueDate,
  );
}

export function buildItemCreations(items: NewItem[]): Change[] {
  return items.map((item) => buildCreation('planItems', item));
}
