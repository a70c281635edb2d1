import fc from 'fast-check';
import { buildPlanEntries, buildPlanTables } from '../../../dev/testing/plan';
import { groupBy } from '../arrays';
import { getWeekday } from './calendar';
import { calculateEdgeVelocity, findDropIndex } from './dragGeometry';
import { buildEntries, indexRecordsByItem } from './entries';
import { buildDay, buildMonth, buildWeek, listOverdueEntries } from './views';

const TODAY = '2027-03-10';

function buildIndex(entries) {
  const entriesByDate = groupBy(entries, ({ item }) => item.dueDate);
  return { childId: null, periods: [], entriesByDate };
}

function listIds(entries) {
  return entries.map(({ item }) => item.id);
}

test('overdue entries are the pending ones before today, oldest first', () => {
  const entries = buildPlanEntries([
    { dueDate: '2027-03-09' },
    { dueDate: '2027-03-08', isDone: true },
    { dueDate: TODAY },
    { dueDate: '2026-12-01' },
  ]);

  expect(listIds(listOverdueEntries(buildIndex(entries), TODAY))).toEqual(['item-3', 'item-0']);
});

test('a day is ordered by child, lesson and step, whatever order its items arrived in', () => {
  const entries = buildPlanEntries([
    { dueDate: TODAY, childId: 'b' },
    { dueDate: TODAY, lessonId: 'first', step: 'writing' },
    { dueDate: TODAY, lessonId: 'second' },
    { dueDate: TODAY, lessonId: 'first', step: 'reading' },
  ]);

  fc.assert(
    fc.property(fc.shuffledSubarray(entries, { minLength: 4 }), (shuffledEntries) => {
      const day = buildDay(buildIndex(shuffledEntries), TODAY, TODAY);
      expect(listIds(day.entries)).toEqual(['item-3', 'item-1', 'item-2', 'item-0']);
    }),
  );
});

test('each day of the week has the status of its items', () => {
  const entries = buildPlanEntries([
    { dueDate: '2027-03-08', isDone: true },
    { dueDate: '2027-03-09', isDone: true },
    { dueDate: '2027-03-09' },
    { dueDate: TODAY },
  ]);

  const statuses = buildWeek(buildIndex(entries), TODAY, TODAY).map((day) => day.status);

  expect(statuses).toEqual(['done', 'overdue', 'pending', null, null, null, null]);
});

test('a month that starts on Sunday has six empty cells before it', () => {
  const rows = buildMonth(buildIndex([]), '2027-08-15', TODAY);

  expect(rows.flat().findIndex((day) => day?.date === '2027-08-01')).toBe(6);
  expect(rows.at(-1)[1].date).toBe('2027-08-31');
});

test('an item stays done while one of two records links to it', () => {
  const tables = buildPlanTables([{ dueDate: TODAY, isDone: true }]);
  const records = new Map([['second', { ...tables.records.get('record-0'), id: 'second' }]]);

  expect(buildEntries(tables, indexRecordsByItem(records))[0].recordId).toBe('second');
});

test('an item whose lesson has not been pulled is left out', () => {
  expect(
    buildEntries({ ...buildPlanTables([{ dueDate: TODAY }]), lessons: new Map() }, new Map()),
  ).toEqual([]);
});

test('a date before 1970 has the right weekday', () => {
  expect(getWeekday('1900-01-01')).toBe(1);
});

describe('dragging', () => {
  const geometry = {
    width: 390,
    height: 600,
    strip: { left: 20, top: 100, width: 350, height: 60 },
    columnInset: 16,
    columnPitch: 176,
  };

  test.each([
    ['a day of the strip, whatever the scroll offset', { x: 240, y: 130 }, 4],
    ['a scrolled column', { x: 240, y: 400 }, 3],
    ['nothing above the strip', { x: 240, y: 50 }, null],
    ['nothing below the week', { x: 240, y: 620 }, null],
  ])('the drop target is %s', (_name, point, expectedIndex) => {
    expect(findDropIndex(geometry, point, 352)).toBe(expectedIndex);
  });

  test.each([
    ['left at the left edge', { x: 5, y: 400 }, -1],
    ['right at the right edge', { x: 385, y: 400 }, 1],
    ['nowhere in the middle', { x: 200, y: 400 }, 0],
    ['nowhere over the strip', { x: 385, y: 130 }, 0],
  ])('the columns scroll %s', (_name, point, expectedSign) => {
    expect(Math.sign(calculateEdgeVelocity(geometry, point))).toBe(expectedSign);
  });
});
