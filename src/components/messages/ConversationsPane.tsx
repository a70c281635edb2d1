import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useBlockedMemberPagesInfiniteQuery,
  useConversationPagesInfiniteQuery,
} from '../../api/communityEndpoints';
import { spacing } from '../../config/layout';
import { cleanLine } from '../../domain/text';
import type { Conversation } from '../../generated/api';
import { useElapsedTimeFormatter } from '../../hooks/useElapsedTimeFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectOutbox } from '../../store/messagesSlice';
import { ConversationIllustration } from '../community/illustrations';
import { getMemberName } from '../community/memberText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { EmptyState } from '../ui/EmptyState';
import { ListRow, RowGroup } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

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

function ConversationCard({ conversation }: { conversation: Conversation }) {
  const { id, member, lastMessage, unreadCount } = conversation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatElapsedTime = useElapsedTimeFormatter();
  const hasFailedMessage = useAppSelector((state) =>
    selectOutbox(state).some((message) => message.conversationId === id && message.errorCode),
  );
  const isUnread = unreadCount > 0;
  const text = cleanLine(lastMessage?.text ?? '');
  const isOwnText = lastMessage !== null && lastMessage.senderId !== member.id;
  return (
    <Card
      testID="conversation"
      style={styles.card}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    >
      <Avatar name={member.displayName} size={48} />
      <Column fills gap={2}>
        <Row>
          <Column fills>
            <Text weight="semibold" numberOfLines={1}>
              {getMemberName(member, t)}
            </Text>
          </Column>
          <Text variant="caption" color={isUnread ? 'primary' : 'secondaryText'}>
            {lastMessage && formatElapsedTime(lastMessage.sentAt)}
          </Text>
        </Row>
        <Row>
          <Column fills>
            <Text
              variant="metadata"
              weight={isUnread ? 'medium' : 'regular'}
              color={isUnread ? 'text' : 'secondaryText'}
              numberOfLines={1}
            >
              {isOwnText ? t('messages.ownPreview', { text }) : text}
            </Text>
          </Column>
          {hasFailedMessage && <Tag tone="danger" label={t('messages.notSent')} />}
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
