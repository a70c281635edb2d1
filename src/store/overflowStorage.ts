import { v7 as createId } from 'uuid';
import { logError } from '../domain/failures';
import type { FileStorage } from '../services/fileStorage';
import type { KeyValueStorage } from '../services/storage';

/** Android cannot read an AsyncStorage row above about 2 MB. */
const MAX_ROW_BYTES = 1.5 * 1024 * 1024;
/** No stored value starts with it, because each is a JSON object. */
const FILE_PREFIX = 'file:';

/**
 * Keeps a value above `MAX_ROW_BYTES` in a file, and the file's path in the row. The row changes
 * after the new file is written and before the old one is deleted, so a write is still atomic.
 */
export function createOverflowStorage(rows: KeyValueStorage, files: FileStorage): KeyValueStorage {
  const keysWithFiles = new Set<string>();
  let lastWrite: Promise<unknown> = Promise.resolve();

  function getDirectory(key: string): string {
    return `${key}-overflow`;
  }

  /** redux-persist does not wait between writes, and a row would overtake an earlier file. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write, write);
    lastWrite = result;
    return result;
  }

  async function removeFiles(key: string, keptPath: string | null): Promise<void> {
    for (const fileName of await files.listFileNames(getDirectory(key))) {
      const path = `${getDirectory(key)}/${fileName}`;
      if (path !== keptPath) await files.removeFile(path);
    }
    if (keptPath === null) keysWithFiles.delete(key);
  }

  async function writeValue(key: string, value: string): Promise<void> {
    const bytes = new TextEncoder().encode(value);
    const path = bytes.length > MAX_ROW_BYTES ? `${getDirectory(key)}/${createId()}.json` : null;
    if (path !== null) {
      keysWithFiles.add(key);
      await files.write(path, bytes);
    }
    await rows.setItem(key, path === null ? value : FILE_PREFIX + path);
    if (keysWithFiles.has(key)) await removeFiles(key, path).catch(logError);
  }

  return {
    async getItem(key) {
      const value = await rows.getItem(key);
      if (!value?.startsWith(FILE_PREFIX)) return value;
      keysWithFiles.add(key);
      const bytes = await files.read(value.slice(FILE_PREFIX.length));
      if (!bytes) throw new Error(`Row ${key} refers to a missing ${value}`);
      return new TextDecoder().decode(bytes);
    },
    setItem: (key, value) => enqueueWrite(() => writeValue(key, value)),
    removeItem: (key) =>
      enqueueWrite(async () => {
        await rows.removeItem(key);
        await removeFiles(key, null);
      }),
  };
}
