import { v7 as createId } from 'uuid';
import type { Change } from '../changes';
import { extractFields, type Fields, type Tables } from '../entities';
import { isLocalPhotoPath } from '../photos';

export interface QueuedMutation extends Change {
  id: string;
  updatedAt: string;
  state:
    | { status: 'pending' }
    | { status: 'applied'; revision: number }
    | { status: 'failed'; code: string };
  /** For an edit of a record: its fields before, so that it can be shown if deleted elsewhere. */
  baseFields?: Fields<'records'>;
}

const PARENT_FIELD_NAMES = ['childId', 'unitId', 'lessonId', 'planItemId'];

export function getParentIds({ fields }: Pick<Change, 'fields'>): string[] {
  return PARENT_FIELD_NAMES.map((name) => fields[name]).filter((id) => typeof id === 'string');
}

export function getLocalPhotoPath({ fields }: Change): string | null {
  const { photoPath } = fields;
  return typeof photoPath === 'string' && isLocalPhotoPath(photoPath) ? photoPath : null;
}

/** Never stamps an edit earlier than its row: with a slow clock, it would lose to that row. */
export function createMutation(change: Change, tables: Tables, now: string): QueuedMutation {
  const rowTime = tables[change.collection].get(change.entityId)?.updatedAt ?? now;
  const record = change.kind === 'update' ? tables.records.get(change.entityId) : undefined;
  return {
    ...change,
    id: createId(),
    updatedAt: rowTime > now ? rowTime : now,
    state: { status: 'pending' },
    ...(record && { baseFields: extractFields<'records'>(record) }),
  };
}

/**
 * Appends `additions`. An addition to an entity with a failed mutation is its fix: it absorbs
 * that entity's unapplied mutations and takes the position of the first, ahead of dependants.
 */
export function appendMutations(
  queue: QueuedMutation[],
  additions: QueuedMutation[],
): QueuedMutation[] {
  const failedKinds = new Map(
    queue
      .filter(({ state }) => state.status === 'failed')
      .map(({ entityId, kind }) => [entityId, kind]),
  );
  let result = [...queue];
  for (const addition of additions) {
    // A new deletion absorbs nothing, so that Undo brings the failed change back.
    const failedKind = failedKinds.get(addition.entityId);
    const isFix = failedKind && (addition.kind !== 'delete' || failedKind === 'delete');
    if (isFix) result = mergeIntoFailed(result, addition);
    else if (addition.kind !== 'update' || Object.keys(addition.fields).length > 0) {
      result.push(addition);
    }
  }
  return result;
}

function mergeIntoFailed(queue: QueuedMutation[], fix: QueuedMutation): QueuedMutation[] {
  const absorbed = queue.filter(
    ({ entityId, state }) => entityId === fix.entityId && state.status !== 'applied',
  );
  const isDeletion = [...absorbed, fix].some(({ kind }) => kind === 'delete');
  const merged: QueuedMutation = {
    ...fix,
    kind: isDeletion ? 'delete' : (absorbed[0]?.kind ?? fix.kind),
    fields: isDeletion ? {} : Object.assign({}, ...[...absorbed, fix].map(({ fields }) => fields)),
  };
  const result = queue.filter((mutation) => !absorbed.includes(mutation));
  // It must also follow the creation of a parent that the fix newly refers to.
  const parentIds = getParentIds(merged);
  const lastParentIndex = result.findLastIndex(({ entityId }) => parentIds.includes(entityId));
  const firstIndex = queue.findIndex((mutation) => mutation === absorbed[0]);
  result.splice(Math.max(firstIndex, lastParentIndex + 1), 0, merged);
  return result;
}

/** The failed and waiting upserts of each entity that a final deletion would otherwise wait behind. */
export function findSupersededMutations(
  queue: QueuedMutation[],
  isFinal: (deletion: QueuedMutation) => boolean,
): QueuedMutation[] {
  const deletedIds = new Set(
    queue
      .filter((entry) => entry.kind === 'delete' && isFinal(entry))
      .map(({ entityId }) => entityId),
  );
  const upserts = queue.filter(
    ({ kind, entityId, state }) =>
      kind !== 'delete' && state.status !== 'applied' && deletedIds.has(entityId),
  );
  const failedIds = new Set(
    upserts.filter(({ state }) => state.status === 'failed').map(({ entityId }) => entityId),
  );
  return upserts.filter(({ entityId }) => failedIds.has(entityId));
}

/** The mutations that cannot apply once `removed` is gone, because it creates what they need. */
export function findDependentMutations(
  queue: QueuedMutation[],
  removed: QueuedMutation[],
): QueuedMutation[] {
  const removedIds = new Set(removed.map(({ id }) => id));
  const missingEntityIds = new Set<string>();
  const dependants = [];
  for (const mutation of queue) {
    // A record outlives its plan item: the server clears a link that it cannot resolve.
    const requiredIds = [mutation.entityId, ...getParentIds(mutation)].filter(
      (id) => id !== mutation.fields.planItemId,
    );
    const isRemoved = removedIds.has(mutation.id);
    const isDependant = !isRemoved && requiredIds.some((id) => missingEntityIds.has(id));
    if (isDependant) dependants.push(mutation);
    if ((isRemoved || isDependant) && mutation.kind === 'create') {
      missingEntityIds.add(mutation.entityId);
    }
  }
  return dependants;
}
