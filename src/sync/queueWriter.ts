import { MAX_QUEUE_BYTES } from '../config/limits';
import type { Change } from '../domain/changes';
import { CodedError } from '../domain/failures';
import {
  appendMutations,
  createMutation,
  findDependentMutations,
  type QueuedMutation,
} from '../domain/queue/mutations';
import { selectTables } from '../store/entitySelectors';
import { removeMutations, setMutations } from '../store/queueSlice';
import type { SyncContext } from './context';

/** redux-persist encodes each slice field as JSON twice. */
function measureStoredBytes(mutations: QueuedMutation[]): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(mutations))).length;
}

/**
 * Queues all of `changes` or none, and resolves to their mutation ids once they are on disk.
 * The mutations are held, and the caller releases them. `changes` may be of any size, but a queue
 * that is already above `MAX_QUEUE_BYTES` takes no more.
 */
export async function enqueueChanges(context: SyncContext, changes: Change[]): Promise<string[]> {
  const { store, heldMutationIds } = context;
  const previousQueue = store.getState().queue.mutations;
  const byteCount = measureStoredBytes(previousQueue);
  if (byteCount > MAX_QUEUE_BYTES) {
    throw new CodedError('queue_full', `Queue of ${byteCount} bytes exceeds ${MAX_QUEUE_BYTES}`);
  }

  const tables = selectTables(store.getState());
  const now = new Date().toISOString();
  const additions = changes.map((change) => createMutation(change, tables, now));
  const nextQueue = appendMutations(previousQueue, additions);
  const ids = additions.map(({ id }) => id);
  ids.forEach((id) => heldMutationIds.add(id));
  store.dispatch(setMutations(nextQueue));
  try {
    await context.flushSlice('queue');
    return ids;
  } catch (error) {
    const retained = new Set(nextQueue);
    const absorbed = previousQueue.filter((mutation) => !retained.has(mutation));
    store.dispatch(removeMutations(ids));
    store.dispatch(setMutations([...store.getState().queue.mutations, ...absorbed]));
    throw error;
  }
}

/** Removes the unapplied mutations that match, and every mutation that depends on them. */
export async function dropMutations(
  context: SyncContext,
  matches: (mutation: QueuedMutation) => boolean,
): Promise<void> {
  const queue = context.store.getState().queue.mutations;
  const removed = queue.filter((entry) => entry.state.status !== 'applied' && matches(entry));
  const dropped = [...removed, ...findDependentMutations(queue, removed)];
  context.store.dispatch(removeMutations(dropped.map(({ id }) => id)));
  await context.flushSlice('queue');
}
