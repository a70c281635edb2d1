import { createMemoryDevice } from '../../dev/fakes/memory/device';
import { createOverflowStorage } from './overflowStorage';

const LARGE_VALUE = JSON.stringify({ text: 'ç'.repeat(1_100_000) });

function createStorage() {
  const { keyValueStorage, documentFiles } = createMemoryDevice();
  return {
    rows: keyValueStorage,
    storage: createOverflowStorage(keyValueStorage, documentFiles),
    listFiles: () => documentFiles.listFileNames('queue-overflow'),
  };
}

test('a value larger than a row is read back whole', async () => {
  const { storage } = createStorage();

  await storage.setItem('queue', LARGE_VALUE);

  expect(await storage.getItem('queue')).toBe(LARGE_VALUE);
});

test('a small write that starts during a large one is the one that stays', async () => {
  const { storage } = createStorage();

  await Promise.all([storage.setItem('queue', LARGE_VALUE), storage.setItem('queue', '{}')]);

  expect(await storage.getItem('queue')).toBe('{}');
});

test('a large value stays readable when the write of its successor fails', async () => {
  const { storage, rows } = createStorage();
  await storage.setItem('queue', LARGE_VALUE);
  rows.failsWrites = true;

  await expect(storage.setItem('queue', `${LARGE_VALUE} `)).rejects.toThrow('Disk is full');

  expect(await storage.getItem('queue')).toBe(LARGE_VALUE);
});

test('the file is deleted once the value fits a row again', async () => {
  const { storage, listFiles } = createStorage();
  await storage.setItem('queue', LARGE_VALUE);

  await storage.setItem('queue', '{}');

  expect(await listFiles()).toEqual([]);
});

test('removing a large value deletes its file', async () => {
  const { storage, listFiles } = createStorage();
  await storage.setItem('queue', LARGE_VALUE);

  await storage.removeItem('queue');

  expect(await listFiles()).toEqual([]);
});
