import { classifyFailure, isRequestRefusal } from '../api/failures';
import { selectNextBatch } from '../domain/queue/batch';
import {
  findSupersededMutations,
  getLocalPhotoPath,
  type QueuedMutation,
} from '../domain/queue/mutations';
import type { Mutation, PushResponse } from '../generated/api';
import { forgetUpload, removeMutations, setMutationStates } from '../store/queueSlice';
import { checkEpoch, type SyncContext } from './context';

export function sendMutations(context: SyncContext, mutations: Mutation[]): Promise<PushResponse> {
  return context.sendRequest({ method: 'POST', url: '/sync', data: { mutations } });
}

export function markFailed(context: SyncContext, mutations: QueuedMutation[], code: string): void {
  const entries = mutations.map(({ id }) => [id, { status: 'failed', code }] as const);
  context.store.dispatch(setMutationStates(Object.fromEntries(entries)));
}

/**
 * Pushes batches until every remaining mutation is waiting or failed. Calls `onPhotoLost` when the
 * server no longer has an uploaded photo.
 */
export async function pushQueue(context: SyncContext, onPhotoLost: () => void): Promise<void> {
  for (;;) {
    removeSupersededMutations(context);
    const { mutations, uploadedPaths } = context.store.getState().queue;
    const batch = selectNextBatch(mutations, (mutation) => {
      const localPath = getLocalPhotoPath(mutation);
      const awaitsUpload = localPath !== null && !uploadedPaths[localPath];
      return !awaitsUpload && !context.heldMutationIds.has(mutation.id);
    });
    if (batch.length === 0) return;

    try {
      const request = batch.map((mutation) => serializeMutation(mutation, uploadedPaths));
      const response = await sendMutations(context, request);
      checkEpoch(context, response.syncEpoch);
      applyResults(context, batch, response);
      if (response.results.some(({ code }) => code === 'media_not_found')) onPhotoLost();
    } catch (error) {
      const failure = classifyFailure(error);
      if (!isRequestRefusal(failure)) throw error;
      markFailed(context, batch, failure.code);
    }
  }
}

function removeSupersededMutations({ store, heldMutationIds }: SyncContext): void {
  const { mutations } = store.getState().queue;
  const superseded = findSupersededMutations(mutations, ({ id }) => !heldMutationIds.has(id));
  store.dispatch(removeMutations(superseded.map(({ id }) => id)));
}

function serializeMutation(
  mutation: QueuedMutation,
  uploadedPaths: Record<string, string>,
): Mutation {
  const { id, collection, entityId, kind, updatedAt, fields } = mutation;
  const localPath = getLocalPhotoPath(mutation);
  return {
    id,
    collection,
    entityId,
    updatedAt,
    operation: kind === 'delete' ? 'delete' : 'upsert',
    fields: localPath === null ? fields : { ...fields, photoPath: uploadedPaths[localPath] },
  };
}

function applyResults(context: SyncContext, batch: QueuedMutation[], response: PushResponse): void {
  const resultsById = new Map(response.results.map((result) => [result.id, result]));
  const statesById: Record<string, QueuedMutation['state']> = {};
  for (const mutation of batch) {
    const result = resultsById.get(mutation.id);
    const localPath = getLocalPhotoPath(mutation);
    if (result?.status === 'applied') {
      statesById[mutation.id] = { status: 'applied', revision: response.revision };
    } else if (result?.code === 'media_not_found' && localPath !== null) {
      context.store.dispatch(forgetUpload(localPath));
    } else {
      statesById[mutation.id] = { status: 'failed', code: result?.code ?? 'unknown' };
    }
  }
  context.store.dispatch(setMutationStates(statesById));
}
