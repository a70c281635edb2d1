import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../config/layout';
import type { TimelineEntry } from '../../domain/messages/timeline';
import { useConversationTimeline } from '../../hooks/messages/useConversationTimeline';
import { useAccount } from '../../hooks/useStore';
import { ConversationIllustration } from '../community/illustrations';
import { Button } from '../ui/Button';
import { EmptyState, ErrorState } from '../ui/EmptyState';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';

export function MessageList({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const accountId = useAccount().id;
  const { entries, history } = useConversationTimeline(conversationId);
  const { currentData, error, hasNextPage, isFetching, fetchNextPage, refetch } = history;
  const [selected, setSelected] = useState<TimelineEntry['message'] | null>(null);

  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const newestMessage = entries[0]?.message;
  const sentMessageId = newestMessage?.senderId === accountId ? newestMessage.id : null;
  useEffect(() => {
    if (sentMessageId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sentMessageId]);

  if (entries.length === 0) {
    if (!currentData && !error) return <MessageSkeleton />;
    // It scrolls, because the keyboard can leave less height than it needs.
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.placeholder}
      >
        {currentData ? (
          <EmptyState
            illustration={<ConversationIllustration />}
            title={t('messages.start.title')}
            message={t('messages.start.message')}
          />
        ) : (
          <ErrorState error={error} onRetry={refetch} />
        )}
      </ScrollView>
    );
  }

  function renderOlderStatus() {
    if (history.isFetchingNextPage) return <ActivityIndicator aria-label={t('common.loading')} />;
    if (!error || (currentData && !hasNextPage)) return null;
    const loadOlder = currentData ? fetchNextPage : refetch;
    return <Button variant="plain" label={t('common.loadMore')} onPress={loadOlder} />;
  }

  return (
    <>
      <FlatList
        inverted
        ref={listRef}
        data={entries}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow
            entry={item}
            isOwn={item.message.senderId === accountId}
            onOpenMenu={() => setSelected(item.message)}
          />
        )}
        initialNumToRender={20}
        onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
        ListFooterComponent={renderOlderStatus()}
        tabIndex={0}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <MessageMenu message={selected} onClose={() => setSelected(null)} />
    </>
  );
}

function MessageSkeleton() {
  return (
    <Column fills justify="flex-end" style={styles.skeleton}>
      <SkeletonList count={2}>
        <Column>
          <Skeleton width="62%" height={44} radius={radii.card} />
          <Column align="flex-end">
            <Skeleton width="48%" height={44} radius={radii.card} />
          </Column>
        </Column>
      </SkeletonList>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: 4 },
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  skeleton: { padding: spacing.gutter },
});
