import { FakeApi } from '../../dev/fakes/memory/api';
import { createMemoryDevice } from '../../dev/fakes/memory/device';
import { FakeSyncServer } from '../../dev/fakes/memory/syncServer';
import { buildTokens, FIXED_USERS } from '../../dev/fakes/memory/users';
import { buildChildFields, buildRecordFields } from '../../dev/testing/fields';
import { buildCreation, buildDeletion } from '../domain/changes';
import { buildChildDeletion } from '../domain/children';
import { selectTables } from '../store/entitySelectors';
import { createRuntimeManager } from './runtimeManager';

let api;
let services;
let manager;

function getRuntime() {
  return manager.getState().runtime;
}

function countRows(collection) {
  return selectTables(getRuntime().store.getState())[collection].size;
}

function getQueue() {
  return getRuntime().store.getState().queue.mutations;
}

function saveRecords(count, overrides = {}) {
  const buildRecord = () => buildCreation('records', buildRecordFields('child', overrides));
  return getRuntime().sync.saveChanges(Array.from({ length: count }, buildRecord));
}

function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
  jest.useFakeTimers();
  // redux-persist and the manager log the storage failures that these tests cause.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  api = new FakeApi(FIXED_USERS.active);
  services = { apiUrl: 'http://localhost', httpAdapter: api.adapter, ...createMemoryDevice() };
  manager = createRuntimeManager(services);
  await manager.signIn(buildTokens(api.account));
  await advanceTime();
});

afterEach(async () => {
  await manager.close();
  jest.clearAllTimers();
});

describe('with 3,000 records, 3,000 items and 10 unsent records', () => {
  beforeEach(async () => {
    const item = { childId: 'child', lessonId: 'lesson', step: 'theory', dueDate: '2027-03-10' };
    for (let index = 0; index < 3000; index++) {
      api.syncServer.addEntity('records', buildRecordFields('child', { body: 'x'.repeat(2000) }));
      api.syncServer.addEntity('planItems', item);
    }
    await getRuntime().sync.synchronize();
    services.connectivity.setOnline(false);
    await saveRecords(10);
  });

  test('everything is present after a restart', async () => {
    await manager.open();

    expect([countRows('records'), countRows('planItems'), getQueue().length]).toEqual([
      3010, 3000, 10,
    ]);
  });

  test('everything is present after a restart with one failing read', async () => {
    services.keyValueStorage.failingReadSuffixes.add('/queue');

    await manager.open();
    await advanceTime();
    await manager.open();

    expect([countRows('records'), countRows('planItems'), getQueue().length]).toEqual([
      3010, 3000, 10,
    ]);
  });
});

test('stored state that cannot be parsed is reported and never overwritten', async () => {
  const key = `${api.account.id}/queue`;
  await manager.close();
  services.keyValueStorage.items.set(key, '{"mutations":');

  await manager.open();
  await advanceTime();

  expect(manager.getState().status).toBe('failed');
  expect(services.keyValueStorage.items.get(key)).toBe('{"mutations":');
});

test('a failed write rejects the save and queues nothing', async () => {
  services.keyValueStorage.failsWrites = true;

  await expect(saveRecords(1)).rejects.toMatchObject({ code: 'storage_write_failed' });
  expect(getQueue()).toEqual([]);
});

test('a queue that is past 1.5 MB refuses a further change', async () => {
  services.connectivity.setOnline(false);
  await saveRecords(160, { body: 'ç'.repeat(5000) });

  await expect(saveRecords(1)).rejects.toMatchObject({ code: 'queue_full' });
  expect(getQueue()).toHaveLength(160);
});

describe('deleting a child with 10,000 records offline', () => {
  let undo;

  beforeEach(async () => {
    const childId = api.syncServer.addEntity('children', buildChildFields());
    const recordIds = Array.from({ length: 10_000 }, () =>
      api.syncServer.addEntity('records', buildRecordFields(childId)),
    );
    await getRuntime().sync.synchronize();
    services.connectivity.setOnline(false);
    ({ undo } = await getRuntime().sync.saveUndoableChanges(
      buildChildDeletion(childId, recordIds),
    ));
  });

  test('reaches the server after a restart', async () => {
    await manager.open();

    services.connectivity.setOnline(true);
    await getRuntime().sync.synchronize();

    expect(api.syncServer.pull(0).deletions).toHaveLength(10_001);
  });

  test('can be undone', async () => {
    await undo();
    await manager.open();

    expect(countRows('records')).toBe(10_000);
  });
});

test.each([0, 408, 429, 500, 503])('status %i is retried without a limit', async (status) => {
  api.failRoute('POST /sync', status, 'failure');
  await saveRecords(1);

  await advanceTime(30 * 60_000);

  expect(api.findRequests('POST /sync').length).toBeGreaterThan(25);
  expect(getQueue()).toMatchObject([{ state: { status: 'pending' } }]);
});

test('a refused request marks its mutations failed', async () => {
  api.failRoute('POST /sync', 422, 'validation_failed');

  await saveRecords(1);
  await advanceTime();

  expect(getQueue()).toMatchObject([{ state: { status: 'failed', code: 'validation_failed' } }]);
});

test('a photo that the server has lost is uploaded again', async () => {
  const codes = ['media_not_found'];
  api.syncServer.findRejectionCode = () => codes.shift() ?? null;

  await saveRecords(1, { photoPath: await getRuntime().photos.addLocalPhoto(new Uint8Array(3)) });
  await advanceTime();

  expect([api.findRequests('POST /media').length, getQueue().length]).toEqual([2, 0]);
});

test('a local photo is deleted once its record is synced', async () => {
  await saveRecords(1, { photoPath: await getRuntime().photos.addLocalPhoto(new Uint8Array(3)) });

  await advanceTime();

  expect(await getRuntime().photos.listLocalPaths()).toEqual([]);
});

test('an undone deletion is never sent', async () => {
  const recordId = api.syncServer.addEntity('records', buildRecordFields('child'));
  await getRuntime().sync.synchronize();
  const { undo } = await getRuntime().sync.saveUndoableChanges([
    buildDeletion('records', recordId),
  ]);
  await getRuntime().sync.synchronize();

  await undo();
  await advanceTime(60_000);

  expect([countRows('records'), api.findRequests('POST /sync')]).toEqual([1, []]);
});

describe('with a record whose creation the server refuses', () => {
  let deletion;

  beforeEach(async () => {
    api.syncServer.findRejectionCode = ({ operation }) =>
      operation === 'upsert' ? 'parent_deleted' : null;
    services.connectivity.setOnline(false);
    await saveRecords(1);
    deletion = buildDeletion('records', getQueue()[0].entityId);
  });

  test('deleting it before the refusal leaves nothing to fix', async () => {
    await getRuntime().sync.saveChanges([deletion]);

    services.connectivity.setOnline(true);
    await advanceTime();

    expect(getQueue()).toEqual([]);
  });

  test('undoing its deletion brings its text back', async () => {
    services.connectivity.setOnline(true);
    await advanceTime();
    const { undo } = await getRuntime().sync.saveUndoableChanges([deletion]);
    await getRuntime().sync.synchronize();

    await undo();

    expect(getQueue()).toMatchObject([{ kind: 'create', state: { status: 'failed' } }]);
  });
});

test('signing out clears the snapshot and the cache, and keeps the queue', async () => {
  api.syncServer.addEntity('children', buildChildFields());
  await getRuntime().sync.synchronize();
  await services.cacheFiles.write(`${api.account.id}/photos/a.jpg`, new Uint8Array(1));
  services.connectivity.setOnline(false);
  await saveRecords(1);

  await manager.signOut();
  await manager.signIn(buildTokens(api.account));

  expect(await services.cacheFiles.listFileNames(api.account.id)).toEqual([]);
  expect([countRows('children'), getQueue().length]).toEqual([0, 1]);
});

test('a server restored from a backup gets the snapshot and the queue', async () => {
  await saveRecords(2);
  await advanceTime();
  const restored = new FakeSyncServer();
  api.on('POST /sync', ({ body }) => ({ ...restored.push(body.mutations), syncEpoch: 'new' }));
  api.on('GET /sync', ({ params }) => ({ ...restored.pull(params.cursor), syncEpoch: 'new' }));

  await saveRecords(1);
  await advanceTime();

  expect([restored.listEntities('records').length, countRows('records'), getQueue()]).toEqual([
    3,
    3,
    [],
  ]);
});
