import { v7 as createId } from 'uuid';
import { MAX_PUSH_MUTATION_COUNT } from '../config/limits';
import { COLLECTION_NAMES, extractFields, type Entity } from '../domain/entities';
import type { QueuedMutation } from '../domain/queue/mutations';
import type { CollectionName, Mutation } from '../generated/api';
import { setMutations } from '../store/queueSlice';
import type { SyncContext } from './context';
import { pullChanges } from './pull';
import { sendMutations } from './push';

interface Rejection {
  mutation: Mutation;
  code: string;
}

/**
 * Returns the snapshot's rows to a server that was restored from a backup, then replaces the
 * snapshot. The old snapshot stays until then, so an interrupted recovery starts again.
 */
export async function recoverFromRestore(context: SyncContext): Promise<void> {
  const { tables } = context.store.getState().snapshot;
  const upserts = COLLECTION_NAMES.flatMap((collection) =>
    [...tables[collection].values()].map((entity) => buildUpsert(collection, entity)),
  );
  const rejections = await pushInBatches(context, upserts);

  const retries: Mutation[] = [];
  for (const { mutation } of rejections.filter(({ code }) => code === 'media_not_found')) {
    const photoPath = await context.photos.uploadCachedPhoto(String(mutation.fields?.photoPath));
    retries.push({ ...mutation, fields: { ...mutation.fields, photoPath } });
  }
  const archivals = [...tables.children.values()]
    .filter((child) => child.archivedAt !== null)
    .map((child): Mutation => ({ ...buildUpsert('children', child), operation: 'delete' }));
  rejections.push(...(await pushInBatches(context, [...retries, ...archivals])));

  await requeueMutations(context, rejections);
  await pullChanges(context, true);
}

function buildUpsert(collection: CollectionName, entity: Entity): Mutation {
  return {
    id: createId(),
    collection,
    entityId: entity.id,
    operation: 'upsert',
    updatedAt: entity.updatedAt,
    fields: extractFields(entity),
  };
}

async function pushInBatches(context: SyncContext, mutations: Mutation[]): Promise<Rejection[]> {
  const rejections = [];
  for (let start = 0; start < mutations.length; start += MAX_PUSH_MUTATION_COUNT) {
    const batch = mutations.slice(start, start + MAX_PUSH_MUTATION_COUNT);
    const { results } = await sendMutations(context, batch);
    for (const [index, mutation] of batch.entries()) {
      const code = results[index]?.code;
      if (code) rejections.push({ mutation, code });
    }
  }
  return rejections;
}

/** Keeps each refused record as a failed change, and resends what the backup may predate. */
async function requeueMutations(context: SyncContext, rejections: Rejection[]): Promise<void> {
  const refusedRecords = rejections
    .filter(({ mutation }) => mutation.collection === 'records')
    .filter(({ code }) => code !== 'entity_deleted' && code !== 'media_not_found')
    .map(({ mutation: { operation, fields = {}, ...mutation }, code }): QueuedMutation => ({
      ...mutation,
      kind: 'create',
      fields,
      state: { status: 'failed', code },
    }));
  const queue = context.store
    .getState()
    .queue.mutations.map((mutation): QueuedMutation =>
      mutation.state.status === 'applied'
        ? { ...mutation, state: { status: 'pending' } }
        : mutation,
    );
  context.store.dispatch(setMutations([...refusedRecords, ...queue]));
  await context.flushSlice('queue');
}
