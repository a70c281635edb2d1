import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compareByCreation } from '../domain/entities';
import { applyQueue } from '../domain/queue/overlay';
import { sortRecords } from '../domain/records/list';
import type { RootState } from './rootReducer';

/** What every screen reads: the snapshot with the queue applied on top. */
export const selectTables = createSelector(
  [(state: RootState) => state.snapshot.tables, (state: RootState) => state.queue.mutations],
  applyQueue,
  { memoize: lruMemoize, devModeChecks: { identityFunctionCheck: 'never' } },
);

export function selectHasSnapshot(state: RootState): boolean {
  return state.snapshot.syncEpoch !== null;
}

/** Newest first. */
export const selectRecords = createSelector(
  [(state: RootState) => selectTables(state).records],
  (records) => sortRecords(records.values()),
);

/** In order of creation, archived children included. */
export const selectAllChildren = createSelector(
  [(state: RootState) => selectTables(state).children],
  (children) => [...children.values()].sort(compareByCreation),
);

export const selectActiveChildren = createSelector([selectAllChildren], (children) =>
  children.filter((child) => child.archivedAt === null),
);

export const selectRecordCountsByChild = createSelector([selectRecords], (records) => {
  const counts = new Map<string, number>();
  for (const { childId } of records) counts.set(childId, (counts.get(childId) ?? 0) + 1);
  return counts;
});

/** The children that records can be filtered and exported by: active, or archived with records. */
export const selectChildrenWithHistory = createSelector(
  [selectAllChildren, selectRecordCountsByChild],
  (children, counts) => children.filter((child) => !child.archivedAt || counts.has(child.id)),
);
