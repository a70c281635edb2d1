import { useMemo } from 'react';
import { v4 as createId } from 'uuid';
import {
  useAssistantHistoryInfiniteQuery,
  useSendAssistantRequestMutation,
} from '../../api/assistantEndpoints';
import { classifyFailure } from '../../api/failures';
import type { AssistantMode } from '../../generated/api';
import { setAssistantText } from '../../store/assistantSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

export type AssistantChat = ReturnType<typeof useAssistantChat>;

export function useAssistantChat(mode: AssistantMode) {
  const dispatch = useAppDispatch();
  const history = useAssistantHistoryInfiniteQuery(mode, { refetchOnMountOrArgChange: true });
  // The fixed key keeps a request's state when the member leaves the screen and returns.
  const [sendRequest, { data: lastReply, error, isLoading: isSending, reset }] =
    useSendAssistantRequestMutation({ fixedCacheKey: `assistant-${mode}` });
  const typedText = useAppSelector((state) => state.assistant.texts[mode]);
  const unansweredRequest = useAppSelector((state) => state.assistant.unansweredRequests[mode]);

  const pages = history.currentData?.pages;
  /** Newest first. */
  const exchanges = useMemo(
    () => pages?.flatMap((page) => page.items) ?? (lastReply ? [lastReply] : []),
    [pages, lastReply],
  );

  function sendText(text: string): void {
    if (isSending) return;
    const id = unansweredRequest?.text === text ? unansweredRequest.id : createId();
    void sendRequest({ id, mode, text });
  }

  const isLimitError = classifyFailure(error).code === 'daily_limit_reached';
  const shownError = isLimitError ? undefined : error;
  return {
    history,
    exchanges,
    isSending,
    error: shownError,
    /** The message that is being sent, or that failed. */
    pendingText: isSending || shownError ? unansweredRequest?.text : undefined,
    composerText: isSending && typedText === unansweredRequest?.text ? '' : typedText,
    setComposerText: (text: string) => dispatch(setAssistantText({ mode, text })),
    sendText,
    resetRequest: reset,
  };
}
