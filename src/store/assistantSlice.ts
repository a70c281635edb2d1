import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { assistantApi } from '../api/assistantEndpoints';
import type { DraftPrefill } from '../domain/assistant/prefill';
import type { AssistantMode, AssistantRequest } from '../generated/api';

interface AssistantState {
  mode: AssistantMode;
  /** What is typed in each mode. It stays until its reply arrives. */
  texts: Record<AssistantMode, string>;
  /** Sent and not answered. Sending the same text again reuses its id, and is counted once. */
  unansweredRequests: Partial<Record<AssistantMode, AssistantRequest>>;
  remainingRequestCount: number | null;
  /** A draft on its way from the chat to the open editor. */
  editorPrefill: DraftPrefill | null;
}

const initialState: AssistantState = {
  mode: 'record',
  texts: { record: '', question: '' },
  unansweredRequests: {},
  remainingRequestCount: null,
  editorPrefill: null,
};

const { assistantHistory, sendAssistantRequest } = assistantApi.endpoints;

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    setAssistantMode(state, { payload }: PayloadAction<AssistantMode>) {
      state.mode = payload;
    },
    setAssistantText(state, { payload }: PayloadAction<{ mode: AssistantMode; text: string }>) {
      state.texts[payload.mode] = payload.text;
    },
    setEditorPrefill(state, { payload }: PayloadAction<DraftPrefill | null>) {
      state.editorPrefill = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(sendAssistantRequest.matchPending, (state, { meta }) => {
        state.unansweredRequests[meta.arg.originalArgs.mode] = meta.arg.originalArgs;
      })
      .addMatcher(sendAssistantRequest.matchFulfilled, (state, { meta, payload }) => {
        const { mode, text } = meta.arg.originalArgs;
        if (state.texts[mode] === text) state.texts[mode] = '';
        delete state.unansweredRequests[mode];
        state.remainingRequestCount = payload.remainingRequestCount;
      })
      .addMatcher(sendAssistantRequest.matchRejected, (state, { payload }) => {
        if (payload?.code === 'daily_limit_reached') state.remainingRequestCount = 0;
      })
      .addMatcher(assistantHistory.matchFulfilled, (state, { payload }) => {
        state.remainingRequestCount = payload.pages.at(-1)?.remainingRequestCount ?? null;
      }),
});

export const { setAssistantMode, setAssistantText, setEditorPrefill } = assistantSlice.actions;
