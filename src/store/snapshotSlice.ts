import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { createEmptyTables, type Tables } from '../domain/entities';
import type { CollectionName } from '../generated/api';
import type { SnapshotPage } from '../services/storage';

/** The server's rows as last pulled. */
export interface SnapshotState {
  tables: Tables;
  cursor: number;
  /** Null until the first page arrives. */
  syncEpoch: string | null;
}

const initialState: SnapshotState = { tables: createEmptyTables(), cursor: 0, syncEpoch: null };

export const applySnapshotPage = createAction<SnapshotPage>('snapshot/applyPage');

/** A plain reducer: Immer would proxy and freeze every row of a page. */
export function snapshotReducer(state = initialState, action: UnknownAction): SnapshotState {
  if (!applySnapshotPage.match(action)) return state;
  const { rows, deletions, cursor, syncEpoch, replacesSnapshot } = action.payload;
  const previousTables = replacesSnapshot ? createEmptyTables() : state.tables;
  const changedTables: Partial<Record<CollectionName, Map<string, { id: string }>>> = {};

  function getWritableTable(name: CollectionName) {
    return (changedTables[name] ??= new Map<string, { id: string }>(previousTables[name]));
  }

  for (const { collection, entity } of rows) getWritableTable(collection).set(entity.id, entity);
  for (const { collection, entityId } of deletions) getWritableTable(collection).delete(entityId);
  return { tables: { ...previousTables, ...changedTables } as Tables, cursor, syncEpoch };
}
