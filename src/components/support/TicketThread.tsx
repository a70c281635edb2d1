import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config/layout';
import { MAX_TICKET_MESSAGE_LENGTH } from '../../domain/support';
import { cleanText } from '../../domain/text';
import type { NewTicketMessage, TicketDetail, TicketSender } from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useElapsedTimeFormatter } from '../../hooks/useElapsedTimeFormatter';
import { useIdempotencyId } from '../../hooks/useIdempotencyId';
import { useIsOnline } from '../../hooks/useStore';
import { useTextDraft } from '../../hooks/useTextDraft';
import { getMemberName } from '../community/memberText';
import { OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChatBubble } from '../ui/ChatBubble';
import { Composer, ComposerScreen } from '../ui/Composer';
import { StackHeader } from '../ui/Header';
import { Footer, Toolbar } from '../ui/Screen';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { TicketStatusTag } from './TicketCard';

interface TicketThreadProps {
  ticket: TicketDetail;
  viewer: TicketSender;
  /** Shown above the messages. */
  summary?: ReactNode;
  onSend: (message: NewTicketMessage) => Promise<unknown>;
  onCloseTicket: () => Promise<unknown>;
}

/** A ticket's screen, for its member and for staff. */
export function TicketThread({
  ticket,
  viewer,
  summary,
  onSend,
  onCloseTicket,
}: TicketThreadProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const formatElapsedTime = useElapsedTimeFormatter();
  const runConfirmed = useConfirmedAction();
  const scrollRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useTextDraft(ticket.id);
  const { getId, resetId } = useIdempotencyId();
  const senderNames = { user: getMemberName(ticket.member, t), staff: t('support.team') };

  const [sendMessage, isSending] = useAction(async () => {
    const text = cleanText(draft);
    await onSend({ id: getId(text), text });
    resetId();
    setDraft('');
  });

  const scrollToNewest = () => scrollRef.current?.scrollToEnd({ animated: false });

  function confirmClosing() {
    void runConfirmed({
      title: t('support.close.title'),
      message: t('support.close.message'),
      confirmLabel: t('support.close.confirm'),
      successMessage: t('support.close.done'),
      perform: onCloseTicket,
    });
  }

  return (
    <ComposerScreen
      header={<StackHeader title={t(`support.topics.${ticket.topic}`)} />}
      composer={
        ticket.status === 'closed' ? (
          <Footer>
            <Text color="secondaryText" isCentered>
              {t('errors.ticket_closed')}
            </Text>
            {viewer === 'user' && (
              <Button
                variant="secondary"
                icon="create-outline"
                label={t(draft === '' ? 'support.new' : 'support.sendAsNew')}
                onPress={() =>
                  navigation.navigate('NewTicket', {
                    closedTicketId: ticket.id,
                    topic: ticket.topic,
                  })
                }
              />
            )}
          </Footer>
        ) : (
          <Composer
            label={t('support.reply')}
            value={draft}
            onChange={(text) => !isSending && setDraft(text)}
            onSend={sendMessage}
            lengthLimit={MAX_TICKET_MESSAGE_LENGTH}
            isSending={isSending}
            isDisabled={!isOnline}
          />
        )
      }
    >
      <Toolbar>
        <OfflineBanner />
        <Row wraps gap={spacing.gap} justify="space-between">
          <TicketStatusTag status={ticket.status} />
          {ticket.status !== 'closed' && (
            <TextLink
              label={t('support.close.action')}
              isDisabled={!isOnline}
              onPress={confirmClosing}
            />
          )}
        </Row>
      </Toolbar>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToNewest}
        // The keyboard shrinks the view, which would hide the message being answered.
        onLayout={scrollToNewest}
        contentContainerStyle={styles.messages}
      >
        {summary}
        {ticket.messages.map(({ id, from, text, at }) => (
          <Column key={id} gap={4} align={from === viewer ? 'flex-end' : 'flex-start'}>
            <ChatBubble text={text} isOwn={from === viewer} />
            <Text variant="caption" weight="regular" color="secondaryText">
              {from === viewer
                ? formatElapsedTime(at)
                : `${senderNames[from]} · ${formatElapsedTime(at)}`}
            </Text>
          </Column>
        ))}
      </ScrollView>
    </ComposerScreen>
  );
}

const styles = StyleSheet.create({
  messages: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
