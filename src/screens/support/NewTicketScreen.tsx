import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listTopicOptions } from '../../components/support/topics';
import { Field } from '../../components/ui/Field';
import { OptionList } from '../../components/ui/OptionSheet';
import { ServerFormScreen } from '../../components/ui/ServerFormScreen';
import { TextField } from '../../components/ui/TextField';
import { APP_VERSION } from '../../config/version';
import { MAX_TICKET_MESSAGE_LENGTH, ticketSchema } from '../../domain/support';
import { useCreateTicketMutation } from '../../generated/api';
import { useIdempotencyId } from '../../hooks/useIdempotencyId';
import { useAppSelector } from '../../hooks/useStore';
import { useTextDraft } from '../../hooks/useTextDraft';
import type { ScreenProps } from '../../navigation/types';
import { selectUnsentChangeCount } from '../../store/queueSelectors';

export function NewTicketScreen({ route }: ScreenProps<'NewTicket'>) {
  const { t } = useTranslation();
  const unsentChangeCount = useAppSelector(selectUnsentChangeCount);
  const [createTicket] = useCreateTicketMutation();
  const { getId } = useIdempotencyId();
  const [unsentReply, setUnsentReply] = useTextDraft(route.params?.closedTicketId ?? '');
  const form = useForm({
    resolver: zodResolver(ticketSchema),
    defaultValues: { topic: route.params?.topic ?? null, text: unsentReply },
  });

  return (
    <ServerFormScreen
      title={t('support.new')}
      form={form}
      submitLabel={t('support.send')}
      successMessage={t('support.sent')}
      onSubmit={async ({ topic, text }) => {
        const id = getId(topic + text);
        const newTicket = { id, topic, text, appVersion: APP_VERSION, unsentChangeCount };
        await createTicket({ newTicket }).unwrap();
        setUnsentReply('');
      }}
    >
      <Controller
        control={form.control}
        name="topic"
        render={({ field, fieldState }) => (
          <Field label={t('support.topic')} errorCode={fieldState.error?.message}>
            <OptionList
              options={listTopicOptions(t)}
              value={field.value}
              onSelect={field.onChange}
            />
          </Field>
        )}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('support.message')}
        hint={t('support.messageHint')}
        lengthLimit={MAX_TICKET_MESSAGE_LENGTH}
        multiline
      />
    </ServerFormScreen>
  );
}
