import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deliverMessage } from '../../api/liveMessages';
import { isOutboxMessage, type TimelineEntry } from '../../domain/messages/timeline';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import { translateErrorCode } from '../../i18n';
import { removeOutboxMessage } from '../../store/messagesSlice';
import { ReportSheet } from '../moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';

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
  const [reportedId, setReportedId] = useState<string | null>(null);

  function listActions(): SheetAction[] {
    if (!message) return [];
    if (!isOutboxMessage(message)) {
      const label = t('community.report.titles.message');
      return [{ label, icon: 'flag', onPress: () => setReportedId(message.id) }];
    }
    return [
      {
        label: t('common.tryAgain'),
        subtitle: message.errorCode ? translateErrorCode(message.errorCode) : undefined,
        icon: 'refresh',
        onPress: () => dispatch(deliverMessage(socket, message)),
      },
      {
        label: t('messages.deleteUnsent'),
        icon: 'trash',
        isDestructive: true,
        onPress: () => dispatch(removeOutboxMessage(message.id)),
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
