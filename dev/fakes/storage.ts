/** Storage stand-ins over any key-value table: IndexedDB in a browser, a Map in tests. */
import type { FileStorage } from '../../src/services/fileStorage';
import type {
  KeyValueStorage,
  SnapshotStorage,
  StoredSnapshot,
  TokenStorage,
} from '../../src/services/storage';

export interface Table<Value> {
  get(key: string): Promise<Value | undefined> | Value | undefined;
  set(key: string, value: Value): unknown;
  delete(key: string): unknown;
  keys(): Promise<Iterable<string>> | Iterable<string>;
}

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    load: async () => JSON.parse((await storage.getItem('tokens')) ?? 'null'),
    save: (tokens) => storage.setItem('tokens', JSON.stringify(tokens)),
    clear: () => storage.removeItem('tokens'),
  };
}

export function createSnapshotStorage(table: Table<StoredSnapshot>): SnapshotStorage {
  return {
    load: async (accountId) => (await table.get(accountId)) ?? null,
    async savePage(accountId, { rows, deletions, cursor, syncEpoch, replacesSnapshot }) {
      const storedRows = replacesSnapshot ? [] : ((await table.get(accountId))?.rows ?? []);
      const rowsById = new Map([...storedRows, ...rows].map((row) => [row.entity.id, row]));
      deletions.forEach(({ entityId }) => rowsById.delete(entityId));
      await table.set(accountId, { rows: [...rowsById.values()], cursor, syncEpoch });
    },
    async clear(accountId) {
      await table.delete(accountId);
    },
  };
}

export function createFileStorage(
  table: Table<Uint8Array>,
  createUri: (blob: Blob, path: string) => string,
): FileStorage {
  const urisByPath = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob | null> {
    const bytes = await table.get(path);
    return bytes ? new Blob([bytes as BlobPart], { type: 'image/jpeg' }) : null;
  }

  async function listPaths(directoryPath: string): Promise<string[]> {
    return [...(await table.keys())].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function removeFile(path: string): Promise<void> {
    urisByPath.delete(path);
    await table.delete(path);
  }

  return {
    async write(path, bytes) {
      urisByPath.delete(path);
      await table.set(path, bytes);
    },
    read: async (path) => (await table.get(path)) ?? null,
    async getUri(path) {
      const blob = await readBlob(path);
      if (!blob) return null;
      const uri = urisByPath.get(path) ?? createUri(blob, path);
      urisByPath.set(path, uri);
      return uri;
    },
    getUploadPart: readBlob,
    async listFileNames(directoryPath) {
      const paths = await listPaths(directoryPath);
      const names = paths.map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, ''));
      return [...new Set(names)];
    },
    removeFile,
    async removeDirectory(directoryPath) {
      await Promise.all((await listPaths(directoryPath)).map(removeFile));
    },
  };
}
