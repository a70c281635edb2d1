import type { SendRequest } from '../api/httpClient';
import type { SnapshotStorage } from '../services/storage';
import type { PersistentStore } from '../store/openStore';
import type { PhotoStore } from './photoStore';

/** What the steps of one account's sync share. */
export interface SyncContext extends Pick<PersistentStore, 'store' | 'flushSlice'> {
  accountId: string;
  sendRequest: SendRequest;
  snapshotStorage: SnapshotStorage;
  photos: PhotoStore;
  /** Mutations that are not yet on disk, or that can still be undone. */
  heldMutationIds: Set<string>;
}

/** The server was restored from a backup: its `syncEpoch` is not the snapshot's. */
export class EpochChangedError extends Error {}

export function checkEpoch({ store }: SyncContext, serverEpoch: string): void {
  const { syncEpoch } = store.getState().snapshot;
  if (syncEpoch !== null && syncEpoch !== serverEpoch) {
    throw new EpochChangedError(`syncEpoch changed from ${syncEpoch} to ${serverEpoch}`);
  }
}
