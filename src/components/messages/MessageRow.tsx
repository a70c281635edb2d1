import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/layout';
import type { OutboxMessage } from '../../domain/messages/outbox';
import { isOutboxMessage, type TimelineEntry } from '../../domain/messages/timeline';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsOnline } from '../../hooks/useStore';
import { ChatBubble } from '../ui/ChatBubble';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface MessageRowProps {
  entry: TimelineEntry;
  isOwn: boolean;
  onOpenMenu: () => void;
}

export function MessageRow({ entry, isOwn, onOpenMenu }: MessageRowProps) {
  const { message, dayHeading, endsGroup } = entry;
  const { t } = useTranslation();
  const { format, formatRelativeDate } = useDateFormatter();
  const isUnsent = isOutboxMessage(message);
  const bubble = <ChatBubble text={message.text} isOwn={isOwn} />;
  const timeLabel = endsGroup && (
    <Text variant="caption" weight="regular" color="secondaryText" style={isOwn && styles.ownTime}>
      {format(message.sentAt, 'time')}
    </Text>
  );
  const content = (
    <Column gap={4}>
      {bubble}
      {isUnsent ? <DeliveryStatus message={message} /> : timeLabel}
    </Column>
  );

  return (
    <Column testID="message" style={endsGroup ? styles.groupEnd : styles.row}>
      {dayHeading && (
        <Text variant="section" color="secondaryText" isCentered style={styles.day}>
          {formatRelativeDate(dayHeading)}
        </Text>
      )}
      {isOwn && !isUnsent ? (
        <View
          accessible
          role="group"
          aria-label={t('messages.ownPreview', { text: message.text })}
          accessibilityHint={format(message.sentAt, 'time')}
        >
          {content}
        </View>
      ) : (
        <Pressable
          role="button"
          accessibilityHint={t('common.moreOptions')}
          onPress={onOpenMenu}
          onLongPress={onOpenMenu}
          style={({ pressed }) => pressed && styles.pressed}
        >
          {content}
        </Pressable>
      )}
    </Column>
  );
}

function DeliveryStatus({ message }: { message: OutboxMessage }) {
  const { t } = useTranslation();
  const pendingLabel = t(useIsOnline() ? 'messages.sending' : 'messages.waiting');
  const hasFailed = message.errorCode !== null;
  const color = hasFailed ? 'danger' : 'secondaryText';
  return (
    <Row gap={4} justify="flex-end">
      <Icon name={hasFailed ? 'alert-circle' : 'time-outline'} size={14} color={color} />
      <Text variant="caption" weight="regular" color={color}>
        {hasFailed ? t('messages.failed') : pendingLabel}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 5 },
  groupEnd: { paddingBottom: 10 },
  day: { paddingTop: spacing.smallGap },
  ownTime: { textAlign: 'right' },
  pressed: { opacity: 0.7 },
});
