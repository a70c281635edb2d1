import type { LibraryItem, Subject } from '../../generated/api';
import { buildCreation, type Change } from '../changes';
import type { Tables } from '../entities';

/** One lesson or a whole module, as a unit of the plan. */
export interface UnitSource {
  title: string;
  subject: Subject;
  lessons: LibraryItem[];
}

/** A unit that already holds exactly these lessons is reused, so adding twice duplicates nothing. */
export function buildUnitChanges(
  tables: Pick<Tables, 'units' | 'lessons'>,
  childId: string,
  { title, subject, lessons }: UnitSource,
): { unitId: string; changes: Change[] } {
  const plannedLessons = Object.values(tables.lessons);
  const existingUnit = Object.values(tables.units).find((unit) => {
    if (unit.childId !== childId) return false;
    const itemIds = plannedLessons
      .filter(({ unitId }) => unitId === unit.id)
      .map(({ libraryItemId }) => libraryItemId);
    return itemIds.length === lessons.length && lessons.every(({ id }) => itemIds.includes(id));
  });
  if (existingUnit) return { unitId: existingUnit.id, changes: [] };

  const unitCreation = buildCreation('units', { childId, title, subject });
  const unitId = unitCreation.entityId;
  const lessonCreations = lessons.map(({ id, lessonTitle }, order) =>
    buildCreation('lessons', { unitId, title: lessonTitle, order, libraryItemId: id }),
  );
  return { unitId, changes: [unitCreation, ...lessonCreations] };
}
