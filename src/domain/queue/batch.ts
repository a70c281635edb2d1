import { MAX_PUSH_MUTATION_COUNT } from '../../config/limits';
import { getParentIds, type QueuedMutation } from './mutations';

/**
 * The pending mutations that can be pushed now. Each waits behind earlier unapplied mutations of
 * its entity and of its parents, and a deletion also behind pending ones that refer to its entity.
 */
export function selectNextBatch(
  queue: QueuedMutation[],
  isReady: (mutation: QueuedMutation) => boolean,
): QueuedMutation[] {
  const unappliedEntityIds = new Set<string>();
  const referencedEntityIds = new Set<string>();
  const batch = [];
  for (const mutation of queue) {
    if (mutation.state.status === 'applied') continue;
    const parentIds = getParentIds(mutation);
    const isBlocked =
      [mutation.entityId, ...parentIds].some((id) => unappliedEntityIds.has(id)) ||
      (mutation.kind === 'delete' && referencedEntityIds.has(mutation.entityId));
    unappliedEntityIds.add(mutation.entityId);
    if (mutation.state.status === 'failed') continue;

    parentIds.forEach((id) => referencedEntityIds.add(id));
    if (!isBlocked && isReady(mutation)) batch.push(mutation);
    if (batch.length === MAX_PUSH_MUTATION_COUNT) break;
  }
  return batch;
}
