import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/layout';
import { cleanLine } from '../../domain/text';
import type { Conversation } from '../../generated/api';
import { useElapsedTimeFormatter } from '../../hooks/useElapsedTimeFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../hooks/useStore';
import { selectOutbox } from '../../store/messagesSlice';
import { getMemberName } from '../community/memberText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export function ConversationCard({ conversation }: { conversation: Conversation }) {
  const { id, member, unreadCount } = conversation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatElapsedTime = useElapsedTimeFormatter();
  const unsentMessages = useAppSelector(selectOutbox).filter(
    (message) => message.conversationId === id,
  );
  const hasFailedMessage = unsentMessages.some(({ errorCode }) => errorCode !== null);
  const lastMessage = unsentMessages.at(-1) ?? conversation.lastMessage;
  const isLargeText = useIsLargeText();
  const isUnread = unreadCount > 0;
  const text = cleanLine(lastMessage?.text ?? '');
  const isOwnText = lastMessage !== null && lastMessage.senderId !== member.id;
  const timeLabel = (
    <Text variant="caption" color={isUnread ? 'primary' : 'secondaryText'}>
      {lastMessage && formatElapsedTime(lastMessage.sentAt)}
    </Text>
  );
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
          {!isLargeText && timeLabel}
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
          <CountBadge count={unreadCount} />
        </Row>
        {hasFailedMessage && (
          <Tag tone="danger" icon="alert-circle" label={t('messages.notSent')} />
        )}
        {isLargeText && timeLabel}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
