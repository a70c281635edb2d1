import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { useProfileForm } from '../../hooks/auth/useProfileForm';
import { RegionField } from '../regions/RegionField';
import { TextField } from '../ui/TextField';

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
