import { classifyFailure, isAccountRefusal } from '../api/failures';
import { UNDO_TOAST_DURATION_MS } from '../config/limits';
import type { Change } from '../domain/changes';
import { CodedError } from '../domain/failures';
import { selectPassesPlanGate } from '../store/accountSlice';
import { recordSyncFailure, recordSyncSuccess, selectIsOnline } from '../store/connectionSlice';
import { EpochChangedError, type SyncContext } from './context';
import { recoverFromRestore } from './epochRecovery';
import { removeUnreferencedPhotos, uploadQueuedPhotos } from './photoUploads';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { dropMutations, enqueueChanges } from './queueWriter';
import { createRetryingTask } from './retryingTask';

/** Longer than the toast, so that Undo works for as long as it is visible. */
const UNDO_HOLD_MS = UNDO_TOAST_DURATION_MS + 1000;

export interface SyncEngine {
  /** Saves all of `changes` or none. Resolves once they are on disk, without the network. */
  saveChanges(changes: Change[]): Promise<void>;
  /** Like `saveChanges`, but delays sending while the returned `undo` is offered. */
  saveUndoableChanges(changes: Change[]): Promise<{ undo: () => Promise<void> }>;
  /** Drops an entity's unsent mutations, and those that depend on them. */
  discardChanges(entityId: string): Promise<void>;
  /** Resolves when the attempt ends. A failed attempt is retried in the background. */
  synchronize(): Promise<void>;
  stop(): Promise<void>;
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { store, heldMutationIds } = context;
  const undoTimers = new Set<ReturnType<typeof setTimeout>>();

  function canSync(): boolean {
    return selectIsOnline(store.getState()) && selectPassesPlanGate(store.getState());
  }

  function handleError(error: unknown): boolean {
    const failure = classifyFailure(error);
    store.dispatch(recordSyncFailure(failure.code));
    return !isAccountRefusal(failure);
  }

  async function exchangeRows(): Promise<void> {
    try {
      await pushQueue(context, photoTask.run);
      await pullChanges(context);
    } catch (error) {
      if (!(error instanceof EpochChangedError)) throw error;
      await recoverFromRestore(context);
      await exchangeRows();
    }
  }

  // Two tasks, so that a slow photo does not hold up other records.
  const rowTask = createRetryingTask(async () => {
    if (!canSync()) return;
    await exchangeRows();
    store.dispatch(recordSyncSuccess(new Date().toISOString()));
    await removeUnreferencedPhotos(context, Object.keys(store.getState().queue.uploadedPaths));
  }, handleError);

  const photoTask = createRetryingTask(async () => {
    if (canSync()) await uploadQueuedPhotos(context, rowTask.run);
  }, handleError);

  async function synchronize(): Promise<void> {
    await Promise.all([rowTask.run(), photoTask.run()]);
  }

  function releaseMutations(ids: string[]): void {
    ids.forEach((id) => heldMutationIds.delete(id));
    void synchronize();
  }

  let couldSync = canSync();
  const unsubscribe = store.subscribe(() => {
    if (canSync() && !couldSync) void synchronize();
    couldSync = canSync();
  });

  return {
    synchronize,
    async saveChanges(changes) {
      releaseMutations(await enqueueChanges(context, changes));
    },
    async saveUndoableChanges(changes) {
      const ids = await enqueueChanges(context, changes);
      const timer = setTimeout(() => {
        undoTimers.delete(timer);
        releaseMutations(ids);
      }, UNDO_HOLD_MS);
      undoTimers.add(timer);
      return {
        async undo() {
          if (!undoTimers.delete(timer)) {
            throw new CodedError('undo_expired', `Changes were released after ${UNDO_HOLD_MS} ms`);
          }
          clearTimeout(timer);
          const undoneIds = new Set(ids);
          await dropMutations(context, ({ id }) => undoneIds.has(id));
          releaseMutations(ids);
        },
      };
    },
    async discardChanges(entityId) {
      await dropMutations(context, (mutation) => mutation.entityId === entityId);
      void synchronize();
    },
    async stop() {
      unsubscribe();
      undoTimers.forEach(clearTimeout);
      await Promise.all([rowTask.stop(), photoTask.stop()]);
    },
  };
}
