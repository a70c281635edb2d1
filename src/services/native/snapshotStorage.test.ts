import { loadSqliteEngine } from '../../../dev/testing/expoSqlite';
import { createSnapshotStorage } from './snapshotStorage';

jest.mock('expo-sqlite', () => jest.requireActual('../../../dev/testing/expoSqlite'));

const firstRow = {
  collection: 'records',
  entity: { id: 'a', title: `Lição "1" 🌱\n'`, tags: [null] },
};
const secondRow = { collection: 'children', entity: { id: 'b' } };

let storage;

function buildPage(overrides) {
  return {
    rows: [],
    deletions: [],
    cursor: 2,
    syncEpoch: 'e',
    replacesSnapshot: false,
    ...overrides,
  };
}

beforeAll(loadSqliteEngine);
beforeEach(async () => {
  storage = createSnapshotStorage();
  await storage.savePage('ana', buildPage({ rows: [firstRow], cursor: 1 }));
});

test('a page is loaded as it was saved', async () => {
  expect(await storage.load('ana')).toEqual({ rows: [firstRow], cursor: 1, syncEpoch: 'e' });
});

test('another account has no snapshot', async () => {
  expect(await storage.load('marina')).toBeNull();
});

test('a later page adds and deletes rows', async () => {
  const deletions = [{ collection: 'records', entityId: 'a' }];

  await storage.savePage('ana', buildPage({ rows: [secondRow], deletions }));

  expect((await storage.load('ana')).rows).toEqual([secondRow]);
});

test('a replacing page discards earlier rows', async () => {
  await storage.savePage('ana', buildPage({ rows: [secondRow], replacesSnapshot: true }));

  expect((await storage.load('ana')).rows).toEqual([secondRow]);
});

test('rows are not stored when their cursor cannot be', async () => {
  const page = buildPage({ rows: [secondRow], cursor: null });

  await expect(storage.savePage('ana', page)).rejects.toThrow('NOT NULL');
  expect((await storage.load('ana')).rows).toEqual([firstRow]);
});

test('clearing removes the snapshot', async () => {
  await storage.clear('ana');

  expect(await storage.load('ana')).toBeNull();
});
