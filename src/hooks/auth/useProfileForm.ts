import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { findRegionChoice, regionChoiceSchema } from '../../domain/regions';
import { buildLineSchema } from '../../domain/validation';
import { useUpdateAccountMutation } from '../../generated/api';
import { useAccount } from '../useStore';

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
