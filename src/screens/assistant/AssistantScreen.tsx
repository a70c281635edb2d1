import { useTranslation } from 'react-i18next';
import { Conversation } from '../../components/assistant/Conversation';
import { Banner, OfflineBanner } from '../../components/ui/Banner';
import { Composer, ComposerScreen } from '../../components/ui/Composer';
import { StackHeader } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Toolbar } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { MAX_ASSISTANT_MESSAGE_LENGTH } from '../../domain/assistant/limits';
import { useClearAssistantHistoryMutation } from '../../generated/api';
import { useAssistantChat } from '../../hooks/assistant/useAssistantChat';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { setAssistantMode } from '../../store/assistantSlice';

export function AssistantScreen({ route }: ScreenProps<'Assistant'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const runConfirmed = useConfirmedAction();
  const dispatch = useAppDispatch();
  const mode = useAppSelector((state) => state.assistant.mode);
  const isLimitReached = useAppSelector((state) => state.assistant.remainingRequestCount === 0);
  const chat = useAssistantChat(mode);
  const [clearHistory] = useClearAssistantHistoryMutation();

  function confirmClearing() {
    void runConfirmed({
      title: t('assistant.clear.title'),
      message: t('assistant.clear.message'),
      confirmLabel: t('assistant.clear.confirm'),
      successMessage: t('assistant.clear.done'),
      perform: () => clearHistory({ mode }).unwrap().then(chat.resetRequest),
    });
  }

  const clearButton = chat.exchanges.length > 0 && !chat.isSending && (
    <IconButton
      icon="trash-outline"
      label={t('assistant.clear.action')}
      isDisabled={!isOnline}
      onPress={confirmClearing}
    />
  );

  return (
    <ComposerScreen
      header={<StackHeader title={t('assistant.title')} actions={clearButton} />}
      composer={
        <Composer
          label={t(`assistant.${mode}.placeholder`)}
          value={chat.composerText}
          onChange={chat.setComposerText}
          onSend={() => chat.sendText(chat.composerText)}
          lengthLimit={MAX_ASSISTANT_MESSAGE_LENGTH}
          isSending={chat.isSending}
          isDisabled={!isOnline}
        />
      }
    >
      <Toolbar>
        <SegmentedControl
          segments={[
            { value: 'record', label: t('assistant.record.mode'), icon: 'create-outline' },
            { value: 'question', label: t('assistant.question.mode'), icon: 'help-circle-outline' },
          ]}
          value={mode}
          onChange={(nextMode) => dispatch(setAssistantMode(nextMode))}
        />
        <OfflineBanner message={t('assistant.offline')} />
        {isLimitReached && (
          <Banner
            tone="warning"
            icon="hourglass-outline"
            title={t('errors.daily_limit_reached')}
            message={t('assistant.limitMessage')}
          />
        )}
      </Toolbar>
      <Conversation
        key={mode}
        mode={mode}
        chat={chat}
        fillsEditor={route.params?.fillsEditor ?? false}
      />
    </ComposerScreen>
  );
}
