import type { CollectionName, TokenPair } from '../generated/api';

export interface TokenStorage {
  load(): Promise<TokenPair | null>;
  save(tokens: TokenPair): Promise<void>;
  clear(): Promise<void>;
}

/** The subset of AsyncStorage that redux-persist calls. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SnapshotRow {
  collection: CollectionName;
  entity: { id: string };
}

export interface StoredSnapshot {
  rows: SnapshotRow[];
  cursor: number;
  syncEpoch: string;
}

export interface SnapshotPage extends StoredSnapshot {
  deletions: { collection: CollectionName; entityId: string }[];
  /** Discard the rows stored before this page. */
  replacesSnapshot: boolean;
}

export interface SnapshotStorage {
  load(accountId: string): Promise<StoredSnapshot | null>;
  /** Stores the rows, deletions and cursor in one transaction. */
  savePage(accountId: string, page: SnapshotPage): Promise<void>;
  clear(accountId: string): Promise<void>;
}
