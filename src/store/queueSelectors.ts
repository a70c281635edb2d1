import { createSelector } from '@reduxjs/toolkit';
import type { QueuedMutation } from '../domain/queue/mutations';
import type { RootState } from './rootReducer';

export type SyncStatus = 'synced' | 'pending' | 'failed';

export type FailedMutation = QueuedMutation & { state: { status: 'failed' } };

function selectMutations(state: RootState): QueuedMutation[] {
  return state.queue.mutations;
}

const selectUnsentStatuses = createSelector([selectMutations], (mutations) => {
  const statuses = new Map<string, SyncStatus>();
  for (const { entityId, state } of mutations) {
    if (state.status === 'applied' || statuses.get(entityId) === 'failed') continue;
    statuses.set(entityId, state.status);
  }
  return statuses;
});

export function selectSyncStatus(state: RootState, entityId: string): SyncStatus {
  return selectUnsentStatuses(state).get(entityId) ?? 'synced';
}

/** Counts entities, so that several edits of one record are one change. */
export function selectUnsentChangeCount(state: RootState): number {
  return selectUnsentStatuses(state).size;
}

export const selectFailedMutations = createSelector([selectMutations], (mutations) =>
  mutations.filter((mutation): mutation is FailedMutation => mutation.state.status === 'failed'),
);

export function selectFailedMutation(state: RootState, entityId: string) {
  return selectFailedMutations(state).find((mutation) => mutation.entityId === entityId);
}
