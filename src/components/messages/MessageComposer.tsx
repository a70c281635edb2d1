import { useTranslation } from 'react-i18next';
import { v7 as createId } from 'uuid';
import { deliverMessage } from '../../api/liveMessages';
import { MAX_MESSAGE_LENGTH } from '../../domain/messages/outbox';
import { cleanText } from '../../domain/text';
import { useServices } from '../../hooks/useRuntime';
import { useAccount, useAppDispatch } from '../../hooks/useStore';
import { useTextDraft } from '../../hooks/useTextDraft';
import { addOutboxMessage } from '../../store/messagesSlice';
import { Composer } from '../ui/Composer';

/** Sending works offline: the message waits in the outbox. */
export function MessageComposer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const { socket } = useServices();
  const dispatch = useAppDispatch();
  const senderId = useAccount().id;
  const [draft, setDraft] = useTextDraft(conversationId);

  function sendMessage() {
    const message = {
      id: createId(),
      conversationId,
      senderId,
      text: cleanText(draft),
      sentAt: new Date().toISOString(),
      errorCode: null,
    };
    dispatch(addOutboxMessage(message));
    setDraft('');
    void dispatch(deliverMessage(socket, message));
  }

  return (
    <Composer
      label={t('messages.prompt')}
      value={draft}
      onChange={setDraft}
      onSend={sendMessage}
      lengthLimit={MAX_MESSAGE_LENGTH}
    />
  );
}
