import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, OfflineBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { StackHeader } from '../../components/ui/Header';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { PendingScreen } from '../../components/ui/PendingScreen';
import { ScrollScreen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useToast } from '../../components/ui/Toast';
import { deletionConfirmationSchema } from '../../domain/credentials';
import {
  useCancelDeletionRequestMutation,
  useCreateDeletionRequestMutation,
  useGetDeletionRequestQuery,
} from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsOnline } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';

const DATA_ICONS = {
  account: 'person',
  records: 'journal',
  community: 'chatbubbles',
  history: 'sparkles',
} as const;

export function DataDeletionScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { format } = useDateFormatter();
  const query = useGetDeletionRequestQuery(undefined, { refetchOnMountOrArgChange: true });
  const [createRequest] = useCreateDeletionRequestMutation();
  const [cancelRequest] = useCancelDeletionRequestMutation();
  const form = useForm({
    resolver: zodResolver(deletionConfirmationSchema),
    defaultValues: { confirmation: '' },
  });
  const [submit, isSubmitting] = useSubmit(form, async (deletionConfirmation) => {
    await createRequest({ deletionConfirmation }).unwrap();
    form.reset();
    toast.showSuccess(t('settings.deletion.requested'));
  });
  const [cancel, isCancelling] = useAction(async () => {
    await cancelRequest().unwrap();
    toast.showSuccess(t('settings.deletion.cancelled'));
  });

  if (!query.data)
    return <PendingScreen title={t('settings.deletion.screenTitle')} query={query} />;
  const { request } = query.data;
  return (
    <ScrollScreen
      header={<StackHeader title={t('settings.deletion.screenTitle')} />}
      footer={
        request ? (
          <Button
            label={t('settings.deletion.cancel')}
            onPress={cancel}
            isLoading={isCancelling}
            isDisabled={!isOnline}
          />
        ) : (
          <Button
            variant="danger"
            label={t('settings.deletion.submit')}
            onPress={submit}
            isLoading={isSubmitting}
            isDisabled={!isOnline}
          />
        )
      }
    >
      <OfflineBanner message={t('auth.offline')} />
      {request ? (
        <Banner
          tone="warning"
          icon="time"
          title={t('settings.deletion.pendingTitle')}
          message={t('settings.deletion.pendingMessage', {
            date: format(request.dueAt, 'longDate'),
          })}
        />
      ) : (
        <Text>{t('settings.deletion.explanation')}</Text>
      )}
      <SectionLabel label={t('settings.deletion.listTitle')} />
      <RowGroup>
        {(Object.keys(DATA_ICONS) as (keyof typeof DATA_ICONS)[]).map((name) => (
          <ListRow
            key={name}
            icon={DATA_ICONS[name]}
            tone="other"
            title={t(`settings.deletion.data.${name}`)}
          />
        ))}
      </RowGroup>
      <Text variant="metadata" color="secondaryText">
        {t('settings.deletion.advice')}
      </Text>
      {!request && (
        <TextField
          control={form.control}
          name="confirmation"
          label={t('settings.deletion.confirmation')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </ScrollScreen>
  );
}
