import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ServerFormScreen } from '../../components/ui/ServerFormScreen';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { rejectionSchema } from '../../domain/staff/forms';
import { MAX_NOTE_LENGTH } from '../../domain/villas/forms';
import { useRejectCoordinatorApplicationMutation } from '../../generated/api';
import type { ScreenProps } from '../../navigation/types';

export function ApplicationRejectionScreen({ route }: ScreenProps<'ApplicationRejection'>) {
  const { applicationId: id, proposedName } = route.params;
  const { t } = useTranslation();
  const [rejectApplication] = useRejectCoordinatorApplicationMutation();
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });
  return (
    <ServerFormScreen
      isDestructive
      title={t('staff.applications.rejectTitle')}
      form={form}
      submitLabel={t('staff.applications.rejectTitle')}
      successMessage={t('staff.applications.rejected')}
      onSubmit={(applicationRejection) => rejectApplication({ id, applicationRejection }).unwrap()}
    >
      <Text variant="heading">{proposedName}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('staff.applications.reason')}
        hint={t('staff.applications.reasonHint')}
        lengthLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </ServerFormScreen>
  );
}
