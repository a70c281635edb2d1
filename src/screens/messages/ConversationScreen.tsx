import { useTranslation } from 'react-i18next';
import { useConversationPagesInfiniteQuery } from '../../api/communityEndpoints';
import { classifyFailure } from '../../api/failures';
import { ConversationHeader } from '../../components/messages/ConversationHeader';
import { MessageComposer } from '../../components/messages/MessageComposer';
import { MessageList } from '../../components/messages/MessageList';
import { OfflineBanner } from '../../components/ui/Banner';
import { ComposerScreen } from '../../components/ui/Composer';
import { NotFoundState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { ScrollScreen, Toolbar } from '../../components/ui/Screen';
import { useGetConversationQuery } from '../../generated/api';
import { useIsOnline } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { currentData, error } = useGetConversationQuery({ id: conversationId });
  // The list's copy names the member at once, and offline.
  const listed = useConversationPagesInfiniteQuery()
    .data?.pages.flatMap((page) => page.items)
    .find(({ id }) => id === conversationId);
  const member = (currentData ?? listed)?.member;
  const plainHeader = <StackHeader title={t('messages.title')} />;

  if (classifyFailure(error).status === 404) {
    return (
      <ScrollScreen header={plainHeader}>
        <NotFoundState />
      </ScrollScreen>
    );
  }
  return (
    <ComposerScreen
      header={member ? <ConversationHeader member={member} /> : plainHeader}
      composer={<MessageComposer conversationId={conversationId} />}
    >
      {!isOnline && (
        <Toolbar>
          <OfflineBanner message={t('messages.offline')} />
        </Toolbar>
      )}
      <MessageList conversationId={conversationId} />
    </ComposerScreen>
  );
}
