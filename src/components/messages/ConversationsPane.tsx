import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useBlockedMemberPagesInfiniteQuery,
  useConversationPagesInfiniteQuery,
} from '../../api/communityEndpoints';
import { ConversationIllustration } from '../community/illustrations';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow, RowGroup } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { ConversationCard } from './ConversationCard';

export function ConversationsPane({ onBrowseFeed }: { onBrowseFeed: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useConversationPagesInfiniteQuery();
  const hasBlocks = Boolean(useBlockedMemberPagesInfiniteQuery().data?.pages[0]?.items.length);
  return (
    <PagedList
      query={query}
      getKey={({ id }) => id}
      bottomPadding={0}
      header={
        hasBlocks && (
          <RowGroup>
            <ListRow
              icon="ban"
              tone="other"
              title={t('community.block.list')}
              onPress={() => navigation.navigate('BlockedMembers')}
            />
          </RowGroup>
        )
      }
      renderItem={(conversation) => <ConversationCard conversation={conversation} />}
      empty={
        <EmptyState
          illustration={<ConversationIllustration />}
          title={t('messages.empty.title')}
          message={t('messages.empty.message')}
        >
          <Button variant="secondary" label={t('messages.empty.action')} onPress={onBrowseFeed} />
        </EmptyState>
      }
    />
  );
}
