import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ServerFormScreen } from '../../components/ui/ServerFormScreen';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { VillaIllustration } from '../../components/villas/VillaIllustration';
import { joinRequestSchema, MAX_NOTE_LENGTH } from '../../domain/villas/forms';
import { useCreateJoinRequestMutation } from '../../generated/api';
import type { ScreenProps } from '../../navigation/types';

export function JoinRequestScreen({ route }: ScreenProps<'JoinRequest'>) {
  const { villaId, villaName } = route.params;
  const { t } = useTranslation();
  const [createRequest] = useCreateJoinRequestMutation();
  const form = useForm({
    resolver: zodResolver(joinRequestSchema),
    defaultValues: { introduction: '' },
  });
  return (
    <ServerFormScreen
      title={t('villas.join.title')}
      form={form}
      submitLabel={t('villas.join.submit')}
      successMessage={t('villas.join.done')}
      onSubmit={(newJoinRequest) => createRequest({ id: villaId, newJoinRequest }).unwrap()}
    >
      <Column align="center" gap={6}>
        <VillaIllustration />
        <Text variant="heading" isCentered>
          {villaName}
        </Text>
        <Text color="secondaryText" isCentered>
          {t('villas.join.message')}
        </Text>
      </Column>
      <TextField
        control={form.control}
        name="introduction"
        label={t('villas.join.introduction')}
        placeholder={t('villas.join.placeholder')}
        lengthLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </ServerFormScreen>
  );
}
