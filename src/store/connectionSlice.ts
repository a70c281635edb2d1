import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  isOnline: boolean;
  /** Why the last sync attempt failed, or null if it succeeded. */
  syncErrorCode: string | null;
  lastSyncedAt: string | null;
}

const initialState: ConnectionState = { isOnline: true, syncErrorCode: null, lastSyncedAt: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    setOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    recordSyncSuccess(state, { payload: time }: PayloadAction<string>) {
      state.syncErrorCode = null;
      state.lastSyncedAt = time;
    },
    recordSyncFailure(state, { payload: code }: PayloadAction<string>) {
      state.syncErrorCode = code;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { setOnline, recordSyncSuccess, recordSyncFailure } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
