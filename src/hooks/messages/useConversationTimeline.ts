import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useMessagePagesInfiniteQuery } from '../../api/communityEndpoints';
import { buildTimeline } from '../../domain/messages/timeline';
import { useMarkConversationReadMutation } from '../../generated/api';
import { selectOutbox } from '../../store/messagesSlice';
import { useIsAppActive } from '../notifications/useIsAppActive';
import { useAccount, useAppSelector, useIsOnline } from '../useStore';

/** The history with the outbox on top. Messages are marked read while they are on screen. */
export function useConversationTimeline(conversationId: string) {
  const accountId = useAccount().id;
  const outbox = useAppSelector(selectOutbox);
  // After a reconnection, `fetchMissedMessages` updates the history instead.
  const history = useMessagePagesInfiniteQuery(conversationId, {
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: false,
  });
  const pages = history.currentData?.pages;

  const entries = useMemo(
    () =>
      buildTimeline(
        pages?.flatMap((page) => page.items) ?? [],
        outbox.filter((message) => message.conversationId === conversationId),
      ),
    [conversationId, outbox, pages],
  );

  const [markRead] = useMarkConversationReadMutation();
  const canMarkRead = [useIsFocused(), useIsAppActive(), useIsOnline()].every(Boolean);
  const sentAt = entries.find(({ message }) => message.senderId !== accountId)?.message.sentAt;
  useEffect(() => {
    if (canMarkRead && sentAt) void markRead({ id: conversationId, readPosition: { sentAt } });
  }, [canMarkRead, conversationId, markRead, sentAt]);

  return { entries, history };
}
