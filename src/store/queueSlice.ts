import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { QueuedMutation } from '../domain/queue/mutations';

/** The only copy of unsent work. */
export interface QueueState {
  mutations: QueuedMutation[];
  /** The server's path for each uploaded local photo. */
  uploadedPaths: Record<string, string>;
}

const initialState: QueueState = { mutations: [], uploadedPaths: {} };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    setMutations(state, { payload }: PayloadAction<QueuedMutation[]>) {
      state.mutations = payload;
    },
    setMutationStates(
      state,
      { payload: statesById }: PayloadAction<Record<string, QueuedMutation['state']>>,
    ) {
      state.mutations = (original(state.mutations) ?? []).map((mutation) => {
        const nextState = statesById[mutation.id];
        return nextState ? { ...mutation, state: nextState } : mutation;
      });
    },
    removeMutations(state, { payload: ids }: PayloadAction<string[]>) {
      if (ids.length === 0) return;
      const removedIds = new Set(ids);
      state.mutations = (original(state.mutations) ?? []).filter(({ id }) => !removedIds.has(id));
    },
    recordUpload(state, { payload }: PayloadAction<{ localPath: string; serverPath: string }>) {
      state.uploadedPaths[payload.localPath] = payload.serverPath;
    },
    forgetUpload(state, { payload: localPath }: PayloadAction<string>) {
      delete state.uploadedPaths[localPath];
    },
  },
});

export const { setMutations, setMutationStates, removeMutations, recordUpload, forgetUpload } =
  queueSlice.actions;
