import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxMessage } from '../domain/messages/outbox';

interface MessagesState {
  /** Messages that the server has not acknowledged, oldest first. */
  outbox: OutboxMessage[];
  /** Unsent text, by a key such as the id of its conversation, post or ticket. */
  drafts: Record<string, string>;
}

const initialState: MessagesState = { outbox: [], drafts: {} };

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    addOutboxMessage(state, { payload }: PayloadAction<OutboxMessage>) {
      state.outbox.push(payload);
    },
    setOutboxError(state, { payload }: PayloadAction<Pick<OutboxMessage, 'id' | 'errorCode'>>) {
      const message = state.outbox.find(({ id }) => id === payload.id);
      if (message) message.errorCode = payload.errorCode;
    },
    removeOutboxMessage(state, { payload }: PayloadAction<string>) {
      const index = state.outbox.findIndex(({ id }) => id === payload);
      if (index !== -1) state.outbox.splice(index, 1);
    },
    setTextDraft(state, { payload }: PayloadAction<{ key: string; text: string }>) {
      if (payload.text === '') delete state.drafts[payload.key];
      else state.drafts[payload.key] = payload.text;
    },
  },
  selectors: {
    selectOutbox: (state) => state.outbox,
    selectTextDraft: (state, key: string) => state.drafts[key] ?? '',
  },
});

export const { addOutboxMessage, setOutboxError, removeOutboxMessage, setTextDraft } =
  messagesSlice.actions;
export const { selectOutbox, selectTextDraft } = messagesSlice.selectors;
