/** Keeps the cached histories and the outbox in step with the socket. */
import { logError } from '../domain/failures';
import { canResendAutomatically, type OutboxMessage } from '../domain/messages/outbox';
import { mergeMessages } from '../domain/messages/timeline';
import type { Message, MessagePage } from '../generated/api';
import type { SocketService } from '../services/realtime';
import { selectIsOnline } from '../store/connectionSlice';
import { removeOutboxMessage, selectOutbox, setOutboxError } from '../store/messagesSlice';
import { communityApi, toApiState, type AppThunk } from './communityEndpoints';
import { classifyFailure } from './failures';

const CATCH_UP_PAGE_SIZE = 100;

const { endpoints, util } = communityApi;

export function storeMessages(
  conversationId: string,
  messages: Message[],
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // A response in flight would overwrite the update.
    await dispatch(util.getRunningQueryThunk('messagePages', conversationId));
    dispatch(
      util.updateQueryData('messagePages', conversationId, ({ pages: [newestPage] }) => {
        if (newestPage) newestPage.items = mergeMessages(newestPage.items, messages);
      }),
    );
    for (const { id } of messages) dispatch(removeOutboxMessage(id));
  };
}

/** While offline the message stays queued, and `resendOutbox` sends it. */
export function deliverMessage(
  socket: SocketService,
  message: OutboxMessage,
): AppThunk<Promise<void>> {
  const { id, conversationId, text } = message;
  return async (dispatch, getState) => {
    dispatch(setOutboxError({ id, errorCode: null }));
    if (!selectIsOnline(getState())) return;
    try {
      const stored = await socket.sendMessage({ id, conversationId, text });
      await dispatch(storeMessages(conversationId, [stored]));
    } catch (error) {
      dispatch(setOutboxError({ id, errorCode: classifyFailure(error).code }));
    }
  };
}

export function resendOutbox(socket: SocketService): AppThunk {
  return (dispatch, getState) => {
    for (const message of selectOutbox(getState()).filter(canResendAutomatically)) {
      void dispatch(deliverMessage(socket, message));
    }
  };
}

/** After a reconnection, fetches what each cached history missed, by `sentAt`. */
export function fetchMissedMessages(): AppThunk {
  return (dispatch, getState) => {
    for (const id of util.selectCachedArgsForQuery(getState(), 'messagePages')) {
      dispatch(catchUpConversation(id)).catch((error: unknown) => {
        logError(error);
        dispatch(util.invalidateTags([{ type: 'messages', id }]));
      });
    }
  };
}

function catchUpConversation(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(util.getRunningQueryThunk('messagePages', id));
    const newestPage = endpoints.messagePages.select(id)(toApiState(getState())).data?.pages[0];
    if (!newestPage) {
      dispatch(util.invalidateTags([{ type: 'messages', id }]));
      return;
    }
    const since = newestPage.items[0]?.sentAt;
    const missed: Message[] = [];
    let cursor: string | null = null;
    do {
      const request = endpoints.listMessages.initiate(
        { id, since, cursor, limit: CATCH_UP_PAGE_SIZE },
        { forceRefetch: true, subscribe: false },
      );
      const page: MessagePage = await dispatch(request).unwrap();
      missed.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    await dispatch(storeMessages(id, missed));
  };
}
