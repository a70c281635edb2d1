import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RegionField } from '../../components/regions/RegionField';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { PendingScreen } from '../../components/ui/PendingScreen';
import { ScrollScreen } from '../../components/ui/Screen';
import { ServerFormScreen } from '../../components/ui/ServerFormScreen';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { VillaIllustration } from '../../components/villas/VillaIllustration';
import { VillaTextFields } from '../../components/villas/VillaTextFields';
import { findRegionChoice } from '../../domain/regions';
import { applicationSchema, MAX_DESCRIPTION_LENGTH } from '../../domain/villas/forms';
import {
  useCreateCoordinatorApplicationMutation,
  useGetOwnVillasQuery,
  type CoordinatorApplication,
} from '../../generated/api';
import { useAccount } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';

export function CoordinatorApplicationScreen({
  navigation,
}: ScreenProps<'CoordinatorApplication'>) {
  const { t } = useTranslation();
  const query = useGetOwnVillasQuery(undefined, { refetchOnMountOrArgChange: true });
  const application = query.data?.application;
  // An approval is shown only to a member who was waiting for it. Otherwise they can apply again.
  const [wasPending, setWasPending] = useState(false);
  if (application?.status === 'pending' && !wasPending) setWasPending(true);

  if (!query.data) return <PendingScreen title={t('villas.application.title')} query={query} />;
  if (application?.status === 'rejected') {
    return <ApplicationForm key={application.id} rejected={application} />;
  }
  if (!application || !wasPending) return <ApplicationForm rejected={null} />;

  return (
    <ScrollScreen header={<StackHeader title={t('villas.application.title')} />}>
      <EmptyState
        illustration={<VillaIllustration />}
        title={t(`villas.application.${application.status}`)}
        message={t(`villas.application.${application.status}Message`, {
          name: application.proposedName,
          region: application.region,
        })}
      >
        <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}

/** After a rejection, the form starts from what was sent. */
function ApplicationForm({ rejected }: { rejected: CoordinatorApplication | null }) {
  const { t } = useTranslation();
  const account = useAccount();
  const [createApplication] = useCreateCoordinatorApplicationMutation();
  const form = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: {
      region: findRegionChoice(rejected ?? account),
      proposedName: rejected?.proposedName ?? '',
      description: rejected?.description ?? '',
      experience: rejected?.experience ?? '',
    },
  });
  const { control } = form;

  return (
    <ServerFormScreen
      title={t('villas.application.title')}
      form={form}
      submitLabel={t('villas.application.submit')}
      successMessage={t('villas.application.done')}
      onSubmit={({ region, ...fields }) =>
        createApplication({
          newCoordinatorApplication: { ...fields, regionId: region.id },
        }).unwrap()
      }
    >
      {rejected?.rejectionReason ? (
        <Banner
          tone="warning"
          icon="information-circle"
          title={t('villas.application.rejected')}
          message={rejected.rejectionReason}
        />
      ) : (
        <Text color="secondaryText">{t('villas.application.message')}</Text>
      )}
      <RegionField control={control} name="region" />
      <VillaTextFields
        form={form}
        nameField="proposedName"
        nameLabel={t('villas.application.name')}
        descriptionField="description"
      />
      <TextField
        control={control}
        name="experience"
        label={t('villas.application.experience')}
        hint={t('villas.application.experienceHint')}
        lengthLimit={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </ServerFormScreen>
  );
}
