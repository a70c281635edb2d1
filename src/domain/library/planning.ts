import type { LibraryItem, Subject } from '../../generated/api';
import { buildCreation, type Change } from '../changes';
import type { UnitProgress } from '../plan/units';

/** One lesson or a whole module, as a unit of the plan. */
export interface UnitSource {
  title: string;
  subject: Subject;
  lessons: LibraryItem[];
}

/** A unit that already holds exactly these lessons is reused, so adding twice duplicates nothing. */
export function buildUnitChanges(
  plannedUnits: readonly UnitProgress[],
  childId: string,
  { title, subject, lessons }: UnitSource,
): { unitId: string; changes: Change[] } {
  const existing = plannedUnits.find((planned) => {
    if (planned.unit.childId !== childId) return false;
    const itemIds = planned.lessons.map(({ lesson }) => lesson.libraryItemId);
    return itemIds.length === lessons.length && lessons.every(({ id }) => itemIds.includes(id));
  });
  if (existing) return { unitId: existing.unit.id, changes: [] };

  const unitCreation = buildCreation('units', { childId, title, subject });
  const unitId = unitCreation.entityId;
  const lessonCreations = lessons.map(({ id, lessonTitle }, order) =>
    buildCreation('lessons', { unitId, title: lessonTitle, order, libraryItemId: id }),
  );
  return { unitId, changes: [unitCreation, ...lessonCreations] };
}
