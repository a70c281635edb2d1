import type { Connectivity } from '../../../src/services/connectivity';
import type { KeyValueStorage, StoredSnapshot } from '../../../src/services/storage';
import { createFileStorage, createSnapshotStorage, createTokenStorage } from '../storage';

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** AsyncStorage with Android's limits, and with failures on demand. */
export class MemoryKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** Each entry fails one read of a key that ends with it. */
  readonly failingReadSuffixes = new Set<string>();
  failsWrites = false;

  async getItem(key: string): Promise<string | null> {
    const suffix = [...this.failingReadSuffixes].find((entry) => key.endsWith(entry));
    if (suffix && this.failingReadSuffixes.delete(suffix)) throw new Error(`Cannot read ${key}`);
    const value = this.items.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > MAX_ROW_BYTES) throw new Error(`Row ${key} is too big`);
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    const values = [...new Map(this.items).set(key, value).values()];
    const totalBytes = values.reduce((sum, item) => sum + Buffer.byteLength(item), 0);
    if (this.failsWrites || totalBytes > MAX_TOTAL_BYTES) throw new Error('Disk is full');
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

export class MemoryConnectivity implements Connectivity {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

/** A phone's storage and connectivity. Opening a runtime on it again simulates a restart. */
export function createMemoryDevice() {
  return {
    tokenStorage: createTokenStorage(new MemoryKeyValueStorage()),
    keyValueStorage: new MemoryKeyValueStorage(),
    snapshotStorage: createSnapshotStorage(new Map<string, StoredSnapshot>()),
    documentFiles: createFileStorage(new Map(), (_blob, path) => `file:///documents/${path}`),
    cacheFiles: createFileStorage(new Map(), (_blob, path) => `file:///cache/${path}`),
    connectivity: new MemoryConnectivity(),
  };
}
