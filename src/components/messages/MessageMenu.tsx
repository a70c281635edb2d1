import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deliverMessage } from '../../api/liveMessages';
import type { OutboxMessage } from '../../domain/messages/outbox';
import { isOutboxMessage, type TimelineEntry } from '../../domain/messages/timeline';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch, useIsOnline } from '../../hooks/useStore';
import { translateErrorCode } from '../../i18n';
import { addOutboxMessage, removeOutboxMessage } from '../../store/messagesSlice';
import { ReportSheet } from '../moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { useToast } from '../ui/Toast';

interface MessageMenuProps {
  /** The message whose menu is open. */
  message: TimelineEntry['message'] | null;
  onClose: () => void;
}

/** Retry and Delete for an unsent message; Report for a received one. */
export function MessageMenu({ message, onClose }: MessageMenuProps) {
  const { t } = useTranslation();
  const { socket } = useServices();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isOnline = useIsOnline();
  const [reportedId, setReportedId] = useState<string | null>(null);

  function deleteUnsentMessage(unsentMessage: OutboxMessage) {
    dispatch(removeOutboxMessage(unsentMessage.id));
    toast.showSuccess(t('messages.deleted'), async () => {
      dispatch(addOutboxMessage(unsentMessage));
      await dispatch(deliverMessage(socket, unsentMessage));
    });
  }

  function listActions(): SheetAction[] {
    if (!message) return [];
    if (!isOutboxMessage(message)) {
      const label = t('community.report.titles.message');
      return [
        { label, icon: 'flag', isDisabled: !isOnline, onPress: () => setReportedId(message.id) },
      ];
    }
    return [
      {
        label: t('common.tryAgain'),
        subtitle: message.errorCode ? translateErrorCode(message.errorCode) : undefined,
        icon: 'refresh',
        isDisabled: !isOnline,
        onPress: () => dispatch(deliverMessage(socket, message)),
      },
      {
        label: t('messages.deleteUnsent'),
        icon: 'trash',
        isDestructive: true,
        onPress: () => deleteUnsentMessage(message),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        isOpen={message !== null}
        title={message?.text ?? ''}
        actions={listActions()}
        onClose={onClose}
      />
      {reportedId && (
        <ReportSheet
          targetType="message"
          targetId={reportedId}
          onClose={() => setReportedId(null)}
        />
      )}
    </>
  );
}
