import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/layout';
import type { AssistantExchange, AssistantMode } from '../../generated/api';
import type { AssistantChat } from '../../hooks/assistant/useAssistantChat';
import { useSuggestedPrompts } from '../../hooks/assistant/useSuggestedPrompts';
import { useAppSelector } from '../../hooks/useStore';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { ErrorState } from '../ui/EmptyState';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AssistantWelcome } from './AssistantWelcome';
import { Exchange, PendingExchange } from './Exchange';

interface ConversationProps {
  mode: AssistantMode;
  chat: AssistantChat;
  fillsEditor: boolean;
}

export function Conversation({ mode, chat, fillsEditor }: ConversationProps) {
  const { t } = useTranslation();
  const { history, exchanges, pendingText } = chat;
  const listRef = useRef<FlatList<AssistantExchange>>(null);
  const awaitsReplyRef = useRef(false);
  const remainingCount = useAppSelector((state) => state.assistant.remainingRequestCount);
  const unusedPrompts = useSuggestedPrompts(mode).filter(
    (prompt) => !exchanges.some(({ requestText }) => requestText === prompt),
  );

  const isLastUnanswered = mode === 'question' && exchanges[0]?.citations.length === 0;
  const offersPrompts = isLastUnanswered && pendingText === undefined && unusedPrompts.length > 0;

  useEffect(() => {
    if (!pendingText) return;
    awaitsReplyRef.current = true;
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingText]);

  /** A reply that is taller than the list would otherwise open at its last line. */
  function revealReplyStart() {
    if (!awaitsReplyRef.current) return;
    awaitsReplyRef.current = false;
    // The list has measured the new row by the next frame.
    requestAnimationFrame(() => listRef.current?.scrollToIndex({ index: 0, viewPosition: 1 }));
  }

  /** A question is sent as it is. An opening of an account is left for the member to finish. */
  function choosePrompt(prompt: string) {
    if (mode === 'question') chat.sendText(prompt);
    else chat.setComposerText(`${chat.composerText} ${prompt.replace('…', ' ')}`.trimStart());
  }

  if (exchanges.length === 0 && pendingText === undefined) {
    if (history.currentData) return <AssistantWelcome mode={mode} onChoosePrompt={choosePrompt} />;
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.placeholder}
      >
        {history.isError ? (
          <ErrorState error={history.error} onRetry={history.refetch} />
        ) : (
          <ConversationSkeleton />
        )}
      </ScrollView>
    );
  }

  const newestContent = (
    <Column>
      {pendingText !== undefined && (
        <PendingExchange
          text={pendingText}
          error={chat.error}
          onRetry={() => chat.sendText(pendingText)}
        />
      )}
      {offersPrompts && (
        <ChipRow>
          {unusedPrompts.map((prompt) => (
            <Chip key={prompt} label={prompt} onPress={() => choosePrompt(prompt)} />
          ))}
        </ChipRow>
      )}
      {remainingCount !== null && remainingCount > 0 && (
        <Text variant="caption" weight="regular" color="secondaryText" isCentered>
          {t('assistant.remainingRequests', { count: remainingCount })}
        </Text>
      )}
    </Column>
  );

  // Inverted, the list opens at the newest message and stays there when the keyboard opens.
  return (
    <FlatList
      inverted
      ref={listRef}
      data={exchanges}
      keyExtractor={(exchange) => exchange.messageId}
      renderItem={({ item, index }) => (
        <View onLayout={() => index === 0 && revealReplyStart()}>
          <Exchange exchange={item} fillsEditor={fillsEditor} />
        </View>
      )}
      onScrollToIndexFailed={() => listRef.current?.scrollToOffset({ offset: 0 })}
      ListHeaderComponent={newestContent}
      ListFooterComponent={
        history.hasNextPage ? (
          <Button
            variant="plain"
            label={t('common.loadMore')}
            isLoading={history.isFetchingNextPage}
            onPress={history.fetchNextPage}
          />
        ) : null
      }
      onEndReached={() => history.hasNextPage && history.isSuccess && history.fetchNextPage()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function ConversationSkeleton() {
  return (
    <SkeletonList count={2}>
      <Column>
        <Column align="flex-end">
          <Skeleton width="65%" height={56} />
        </Column>
        <Skeleton width="80%" height={120} />
      </Column>
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
  },
});
