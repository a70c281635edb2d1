import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordDraft } from '../domain/records/form';

interface DraftsState {
  record: RecordDraft | null;
}

const initialState: DraftsState = { record: null };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setRecordDraft(state, { payload }: PayloadAction<RecordDraft | null>) {
      state.record = payload;
    },
  },
});

export const { setRecordDraft } = draftsSlice.actions;
