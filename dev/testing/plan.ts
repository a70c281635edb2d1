import { createEmptyTables } from '../../src/domain/entities';
import { buildEntries, indexRecordsByItem } from '../../src/domain/plan/entries';
import { buildChildFields, buildRecordFields } from './fields';

const TIMES = { createdAt: '2027-01-01T00:00:00.000Z', updatedAt: '2027-01-01T00:00:00.000Z' };

/** Tables with one lesson and one item for each of `items`, whose ids follow their order. */
export function buildPlanTables(items) {
  const tables = createEmptyTables();
  for (const [order, item] of items.entries()) {
    const { dueDate, childId = 'a', unitId = `unit-${childId}`, step = 'theory', isDone } = item;
    const [id, lessonId] = [`item-${order}`, item.lessonId ?? `lesson-${order}`];
    tables.children.set(childId, {
      ...TIMES,
      ...buildChildFields(),
      id: childId,
      archivedAt: null,
    });
    tables.units.set(unitId, { ...TIMES, id: unitId, childId, title: 'Fables', subject: 'art' });
    if (!tables.lessons.has(lessonId)) {
      tables.lessons.set(lessonId, { ...TIMES, id: lessonId, unitId, title: lessonId, order });
    }
    tables.planItems.set(id, { ...TIMES, id, childId, lessonId, step, dueDate });
    if (!isDone) continue;
    const fields = buildRecordFields(childId, { planItemId: id });
    tables.records.set(`record-${order}`, { ...TIMES, ...fields, id: `record-${order}` });
  }
  return tables;
}

export function buildPlanEntries(items) {
  const tables = buildPlanTables(items);
  return buildEntries(tables, indexRecordsByItem(tables.records));
}

/** Stores a unit on a `FakeApi`. `lessons` maps each title to its item's date, or to null. */
export function addUnit({ syncServer }, childId, lessons) {
  const unitId = syncServer.addEntity('units', { childId, title: 'Fables', subject: 'portuguese' });
  for (const [order, [title, dueDate]] of Object.entries(lessons).entries()) {
    const fields = { unitId, title, order, libraryItemId: null };
    const lessonId = syncServer.addEntity('lessons', fields);
    if (dueDate) syncServer.addEntity('planItems', { childId, lessonId, step: 'reading', dueDate });
  }
}
