import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../config/limits';
import type { PlanItem } from '../../generated/api';
import { buildCreation, buildUpdate, type Change } from '../changes';
import { SUBJECTS } from '../entities';
import { CodedError } from '../failures';
import { cleanLine } from '../text';
import type { DaysOff } from './calendar';
import { STEPS } from './entries';
import { buildItemCreations, listSeriesDates, omitPlannedItems } from './scheduling';

/** The value of `unitId` or `lessonId` that creates one with the typed title. */
export const NEW_ENTITY = 'new';

export const itemFormSchema = z
  .object({
    childId: z.string().min(1, 'child_required'),
    unitId: z.string(),
    unitTitle: z.string().overwrite(cleanLine),
    subject: z.enum(SUBJECTS).nullable(),
    lessonId: z.string(),
    lessonTitle: z.string().overwrite(cleanLine),
    step: z.enum(STEPS),
    dueDate: z.string(),
    repeats: z.boolean(),
    weekdays: z.array(z.number()),
    endDate: z.string(),
  })
  .superRefine((values, context) => {
    function reject(name: keyof typeof values, message: string) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
    function checkTitle(name: 'unitTitle' | 'lessonTitle') {
      if (values[name] === '') reject(name, 'required');
      if (values[name].length > MAX_TITLE_LENGTH) reject(name, 'too_long');
    }

    if (values.unitId === NEW_ENTITY) {
      checkTitle('unitTitle');
      if (values.subject === null) reject('subject', 'subject_required');
    }
    if (values.lessonId === NEW_ENTITY) checkTitle('lessonTitle');
    if (values.repeats) {
      if (values.weekdays.length === 0) reject('weekdays', 'weekday_required');
      if (values.endDate < values.dueDate) reject('endDate', 'end_before_start');
    }
  });

export type ItemFormValues = z.output<typeof itemFormSchema>;

export function listItemDates(values: ItemFormValues, periods: DaysOff[]): string[] {
  const { childId, dueDate, repeats, weekdays, endDate } = values;
  if (!repeats) return [dueDate];
  return listSeriesDates(childId, weekdays, { startDate: dueDate, endDate }, periods);
}

interface ItemFormContext {
  /** The item being edited. */
  original: PlanItem | undefined;
  plannedItems: PlanItem[];
  periods: DaysOff[];
  /** The `order` for a new lesson of the chosen unit. */
  nextLessonOrder: number;
}

/** Creates the unit and the lesson if they are new, then saves the item and its repeats. */
export function buildItemChanges(values: ItemFormValues, context: ItemFormContext): Change[] {
  const { childId, subject, step, dueDate } = values;
  const { original, plannedItems, periods, nextLessonOrder: order } = context;
  const changes: Change[] = [];

  function addCreation(creation: Change): string {
    changes.push(creation);
    return creation.entityId;
  }

  let { unitId, lessonId } = values;
  if (unitId === NEW_ENTITY && subject !== null) {
    unitId = addCreation(buildCreation('units', { childId, title: values.unitTitle, subject }));
  }
  if (lessonId === NEW_ENTITY) {
    const fields = { unitId, title: values.lessonTitle, order, libraryItemId: null };
    lessonId = addCreation(buildCreation('lessons', fields));
  }

  const item = { childId, lessonId, step, dueDate };
  const series = listItemDates(values, periods).map((date) => ({ ...item, dueDate: date }));
  if (!original) {
    const newItems = omitPlannedItems(series, plannedItems);
    if (newItems.length === 0) {
      throw new CodedError('already_planned', `Lesson ${lessonId} has ${step} on ${dueDate}`);
    }
    return [...changes, ...buildItemCreations(newItems)];
  }

  const otherItems = plannedItems.filter(({ id }) => id !== original.id);
  const repeats = omitPlannedItems(series, [item, ...otherItems]);
  return [...changes, buildUpdate('planItems', original, item), ...buildItemCreations(repeats)];
}
