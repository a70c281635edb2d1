import { buildChildFields, buildRecordFields } from '../../../dev/testing/fields';
import { buildTables } from '../../../dev/testing/tables';
import { buildCreation, buildDeletion } from '../changes';
import { createEmptyTables } from '../entities';
import { selectNextBatch } from './batch';
import { appendMutations, createMutation, findDependentMutations } from './mutations';
import { applyQueue } from './overlay';

const NOW = '2027-03-10T12:00:00.000Z';
const FAILED = { status: 'failed', code: 'parent_deleted' };

function buildMutation(change, state = { status: 'pending' }) {
  return { ...createMutation(change, createEmptyTables(), NOW), state };
}

function buildEdit(fields) {
  return { collection: 'records', entityId: 'record', kind: 'update', fields };
}

const childCreation = buildCreation('children', buildChildFields(), 'child');
const recordCreation = buildCreation('records', buildRecordFields('child'), 'record');

test('an edit is never stamped earlier than its row', () => {
  const tables = buildTables({ records: [{ id: 'record', updatedAt: '2028-01-01' }] });

  expect(createMutation(buildEdit({}), tables, NOW).updatedAt).toBe('2028-01-01');
});

test('a mutation waits behind the creation of its parent', () => {
  const queue = [buildMutation(childCreation), buildMutation(recordCreation)];

  expect(selectNextBatch(queue, () => true)).toEqual([queue[0]]);
});

test('a failed mutation holds up only its own entity', () => {
  const unrelated = buildMutation(buildCreation('records', buildRecordFields('child')));
  const queue = [buildMutation(recordCreation, FAILED), buildMutation(buildEdit({})), unrelated];

  expect(selectNextBatch(queue, () => true)).toEqual([unrelated]);
});

test("a child's deletion waits for a record that waits for its photo", () => {
  const queue = [buildMutation(recordCreation), buildMutation(buildDeletion('children', 'child'))];

  expect(selectNextBatch(queue, ({ collection }) => collection !== 'records')).toEqual([]);
});

test('a batch holds at most 200 mutations', () => {
  const queue = Array.from({ length: 201 }, (_, index) =>
    buildMutation(buildDeletion('records', `${index}`)),
  );

  expect(selectNextBatch(queue, () => true)).toHaveLength(200);
});

test("a fix merges its entity's mutations under a new id", () => {
  const queue = [buildMutation(recordCreation, FAILED), buildMutation(buildEdit({ title: 'New' }))];
  const fix = buildMutation(buildEdit({ childId: 'sibling' }));

  expect(appendMutations(queue, [fix])).toMatchObject([
    {
      id: fix.id,
      kind: 'create',
      state: { status: 'pending' },
      fields: buildRecordFields('sibling', { title: 'New' }),
    },
  ]);
});

test('discarding a creation drops what refers to it, and edits of that', () => {
  const queue = [childCreation, recordCreation, buildEdit({ title: 'New' })].map((change) =>
    buildMutation(change),
  );

  expect(findDependentMutations(queue, [queue[0]])).toEqual(queue.slice(1));
});

test('an unsent edit shows over a newer pulled row', () => {
  const pulled = {
    ...buildRecordFields('child', { body: 'Pulled' }),
    id: 'record',
    updatedAt: '2028',
  };
  const snapshot = buildTables({ records: [pulled] });

  const { records } = applyQueue(snapshot, [buildMutation(buildEdit({ title: 'Unsent' }))]);

  expect(records.get('record')).toMatchObject({ title: 'Unsent', body: 'Pulled' });
});

test("a child's unsent deletion removes its plan and unlinks its record", () => {
  const snapshot = buildTables({
    children: [{ id: 'child', archivedAt: null }],
    units: [{ id: 'unit', childId: 'child', updatedAt: NOW }],
    lessons: [{ id: 'lesson', unitId: 'unit', updatedAt: NOW }],
    planItems: [{ id: 'item', lessonId: 'lesson', updatedAt: NOW }],
    records: [{ id: 'record', childId: 'child', planItemId: 'item' }],
  });

  expect(applyQueue(snapshot, [buildMutation(buildDeletion('children', 'child'))])).toEqual(
    buildTables({
      children: [{ id: 'child', archivedAt: NOW }],
      records: [{ id: 'record', childId: 'child', planItemId: null }],
    }),
  );
});
