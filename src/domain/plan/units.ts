import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../config/limits';
import type { Lesson, Unit } from '../../generated/api';
import { buildCreation, buildUpdate, type Change } from '../changes';
import { SUBJECTS, type Fields } from '../entities';
import { cleanLine } from '../text';
import { buildLineSchema, buildRequiredSchema } from '../validation';
import { isPending, type PlanEntry } from './entries';
import { MAX_SERIES_ITEM_COUNT } from './scheduling';

/** A bullet, "1.", "1)" or "1 -". The last is a subtraction when a digit follows. */
const LIST_MARKER = /^([-–—*•·▪◦]|\d{1,4}[.)]|\d{1,4} [-–—](?! \d))( |$)/;

/** One title a line, without the bullets or numbers of a pasted list. */
export function parseLessonTitles(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => cleanLine(line).replace(LIST_MARKER, ''))
    .filter((title) => title !== '');
}

const lessonTitlesSchema = z
  .string()
  .transform(parseLessonTitles)
  .refine((titles) => titles.length <= MAX_SERIES_ITEM_COUNT, 'too_many_lessons')
  .refine(
    (titles) => titles.every((title) => title.length <= MAX_TITLE_LENGTH),
    'lesson_title_too_long',
  );

export const unitFormSchema = z.object({
  childId: buildRequiredSchema(z.string(), 'child_required'),
  title: buildLineSchema(MAX_TITLE_LENGTH),
  subject: buildRequiredSchema(z.enum(SUBJECTS), 'subject_required'),
  lessonTitles: lessonTitlesSchema,
});

export const newLessonsFormSchema = z.object({
  lessonTitles: lessonTitlesSchema.refine((titles) => titles.length > 0, 'required'),
});

export const lessonFormSchema = z.object({ title: buildLineSchema(MAX_TITLE_LENGTH) });

export function getNextOrder(sortedLessons: Lesson[]): number {
  return (sortedLessons.at(-1)?.order ?? -1) + 1;
}

export function buildLessonCreations(unitId: string, titles: string[], firstOrder: number) {
  return titles.map((title, index) =>
    buildCreation('lessons', { unitId, title, order: firstOrder + index, libraryItemId: null }),
  );
}

export function buildUnitCreation(fields: Fields<'units'>, lessonTitles: string[]) {
  const creation = buildCreation('units', fields);
  const unitId = creation.entityId;
  return { unitId, changes: [creation, ...buildLessonCreations(unitId, lessonTitles, 0)] };
}

/** The unit and its lessons for another child. Dates are not copied. */
export function buildUnitCopy(unit: Unit, sortedLessons: Lesson[], childId: string): Change[] {
  const creation = buildCreation('units', { childId, title: unit.title, subject: unit.subject });
  const lessonCreations = sortedLessons.map(({ title, libraryItemId }, order) =>
    buildCreation('lessons', { unitId: creation.entityId, title, order, libraryItemId }),
  );
  return [creation, ...lessonCreations];
}

/** Renumbers the lessons, which also resolves equal orders written by two devices. */
export function buildLessonMove(sortedLessons: Lesson[], lesson: Lesson, index: number): Change[] {
  const lessons = sortedLessons.filter(({ id }) => id !== lesson.id);
  lessons.splice(index, 0, lesson);
  return lessons.flatMap((entry, order) =>
    entry.order === order ? [] : [buildUpdate('lessons', entry, { order })],
  );
}

export interface LessonProgress {
  lesson: Lesson;
  itemCount: number;
  doneItemCount: number;
  /** The earliest due date of a pending item. */
  nextDate: string | null;
  isDone: boolean;
}

export function summarizeLesson(lesson: Lesson, entries: PlanEntry[]): LessonProgress {
  const pendingDates = entries.filter(isPending).map(({ item }) => item.dueDate);
  return {
    lesson,
    itemCount: entries.length,
    doneItemCount: entries.length - pendingDates.length,
    nextDate: pendingDates.sort()[0] ?? null,
    isDone: entries.length > 0 && pendingDates.length === 0,
  };
}

export interface UnitProgress {
  unit: Unit;
  /** In the unit's order. */
  lessons: LessonProgress[];
}
