import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Stage } from '../generated/api';

export interface OfflineLesson {
  version: string;
  /** False while the text and images are stored but an attachment is not. */
  hasEveryFile: boolean;
}

interface LibraryState {
  stage: Stage | null;
  lastReadItemId: string | null;
  readItemIds: Record<string, true>;
  offlineLessons: Record<string, OfflineLesson>;
}

const initialState: LibraryState = {
  stage: null,
  lastReadItemId: null,
  readItemIds: {},
  offlineLessons: {},
};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    setLibraryStage(state, { payload }: PayloadAction<Stage>) {
      state.stage = payload;
    },
    markLessonRead(state, { payload: itemId }: PayloadAction<string>) {
      state.lastReadItemId = itemId;
      state.readItemIds[itemId] = true;
    },
    addOfflineLesson(state, { payload }: PayloadAction<OfflineLesson & { itemId: string }>) {
      const { itemId, ...lesson } = payload;
      state.offlineLessons[itemId] = lesson;
    },
    removeOfflineLesson(state, { payload: itemId }: PayloadAction<string>) {
      delete state.offlineLessons[itemId];
    },
  },
});

export const { setLibraryStage, markLessonRead, addOfflineLesson, removeOfflineLesson } =
  librarySlice.actions;
