import type { TFunction } from 'i18next';
import { buildCreation, type Change } from '../changes';
import { convertToDay } from '../dates';
import type { Fields } from '../entities';
import { compareEntries, isPending, type PlanEntry } from './entries';

const MAX_LINK_CANDIDATE_COUNT = 30;

/** A complete record of `entry`, which can be saved without typing. */
export function buildRecordFields(entry: PlanEntry, date: string, t: TFunction): Fields<'records'> {
  const { item, lesson, unit } = entry;
  return {
    childId: item.childId,
    date,
    subject: unit.subject,
    title: lesson.title,
    body: t(`plan.recordBodies.${item.step}`, { lesson: lesson.title, unit: unit.title }),
    photoPath: null,
    planItemId: item.id,
  };
}

/** One record an entry, on its planned date, or on `today` for an entry done ahead of time. */
export function buildCompletions(entries: PlanEntry[], today: string, t: TFunction): Change[] {
  return entries.filter(isPending).map((entry) => {
    const date = entry.item.dueDate < today ? entry.item.dueDate : today;
    return buildCreation('records', buildRecordFields(entry, date, t));
  });
}

/** The entries that a record dated `date` most likely completes, nearest first. */
export function findNearestEntries(entries: PlanEntry[], date: string): PlanEntry[] {
  const day = convertToDay(date);
  return entries
    .map((entry) => ({ entry, distance: Math.abs(convertToDay(entry.item.dueDate) - day) }))
    .sort(
      (first, second) =>
        first.distance - second.distance || compareEntries(first.entry, second.entry),
    )
    .slice(0, MAX_LINK_CANDIDATE_COUNT)
    .map(({ entry }) => entry);
}
