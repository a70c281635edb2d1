import { buildChildFields, buildRecordFields } from '../../dev/testing/fields';
import { buildCreation, buildDeletion, buildUpdate } from '../../src/domain/changes';
import { buildChildDeletion } from '../../src/domain/children';

/** The entity that `number` selects, in an order that does not depend on arrival. */
function pickEntity(table, number) {
  const entities = [...table.values()].filter((entity) => !entity.archivedAt);
  return entities.sort((first, second) => first.id.localeCompare(second.id))[
    number % entities.length
  ];
}

function buildDate(number) {
  return `2027-03-${10 + (number % 20)}`;
}

function withEntity(collection, buildChanges) {
  return (tables, number) => {
    const entity = pickEntity(tables[collection], number);
    return entity ? [buildChanges(entity, number, tables)].flat() : [];
  };
}

function deleteFrom(collection) {
  return withEntity(collection, ({ id }) => buildDeletion(collection, id));
}

function updateIn(collection, buildFields) {
  return withEntity(collection, (entity, number) =>
    buildUpdate(collection, entity, buildFields(number)),
  );
}

export function buildPlanChain(childId, number) {
  const unit = buildCreation('units', { childId, title: `Unit ${number}`, subject: 'math' });
  const lesson = buildCreation('lessons', {
    unitId: unit.entityId,
    title: `Lesson ${number}`,
    order: 0,
    libraryItemId: null,
  });
  const item = buildCreation('planItems', {
    childId,
    lessonId: lesson.entityId,
    step: 'reading',
    dueDate: buildDate(number),
  });
  return [unit, lesson, item];
}

/** What a user can do. Each takes the device's tables and a random number, and returns changes. */
export const EDITS = {
  addChild: (_tables, number) => [
    buildCreation('children', buildChildFields({ name: `Child ${number}` })),
  ],
  renameChild: updateIn('children', (number) => ({ name: `Name ${number}` })),
  deleteChild: withEntity('children', ({ id }, number, tables) => {
    const records = [...tables.records.values()].filter((record) => record.childId === id);
    return buildChildDeletion(id, number % 2 ? records.map((record) => record.id) : []);
  }),
  addRecord: withEntity('children', ({ id }, number) =>
    buildCreation('records', buildRecordFields(id, { title: `Record ${number}` })),
  ),
  completeItem: withEntity('planItems', ({ id, childId }) =>
    buildCreation('records', buildRecordFields(childId, { planItemId: id })),
  ),
  editTitle: updateIn('records', (number) => ({ title: `Title ${number}` })),
  editBody: updateIn('records', (number) => ({ body: `Body ${number}` })),
  deleteRecord: deleteFrom('records'),
  addUnit: withEntity('children', ({ id }, number) => buildPlanChain(id, number)),
  renameUnit: updateIn('units', (number) => ({ title: `Unit ${number}` })),
  deleteUnit: deleteFrom('units'),
  reorderLesson: updateIn('lessons', (number) => ({ order: number })),
  deleteLesson: deleteFrom('lessons'),
  moveItem: updateIn('planItems', (number) => ({ dueDate: buildDate(number) })),
  deleteItem: deleteFrom('planItems'),
  addDaysOff: withEntity('children', ({ id }, number) =>
    buildCreation('nonSchoolPeriods', {
      childId: number % 2 ? id : null,
      startDate: '2027-03-10',
      endDate: buildDate(number),
    }),
  ),
  extendDaysOff: updateIn('nonSchoolPeriods', (number) => ({ endDate: buildDate(number) })),
  deleteDaysOff: deleteFrom('nonSchoolPeriods'),
};
