import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { findRegionChoice, regionChoiceSchema } from '../../domain/regions';
import { buildLineSchema } from '../../domain/validation';
import { useUpdateAccountMutation } from '../../generated/api';
import { useAccount } from '../../hooks/useStore';
import { RegionField } from '../regions/RegionField';
import { TextField } from '../ui/TextField';

const profileSchema = z.object({
  displayName: buildLineSchema(MAX_NAME_LENGTH),
  region: regionChoiceSchema.nullable(),
});

export function useProfileForm() {
  const account = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: account.displayName,
      region: findRegionChoice(account),
    },
  });

  async function saveProfile(values: z.output<typeof profileSchema>): Promise<void> {
    const accountUpdate = { displayName: values.displayName, regionId: values.region?.id ?? null };
    await updateAccount({ accountUpdate }).unwrap();
  }

  return { form, saveProfile };
}

export function ProfileFields({ form }: Pick<ReturnType<typeof useProfileForm>, 'form'>) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.profile.name')}
        hint={t('auth.profile.nameHint')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        lengthLimit={MAX_NAME_LENGTH}
      />
      <RegionField control={form.control} name="region" hint={t('auth.profile.regionHint')} />
    </>
  );
}
