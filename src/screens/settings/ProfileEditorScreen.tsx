import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/auth/ProfileFields';
import { ServerFormScreen } from '../../components/ui/ServerFormScreen';
import { useProfileForm } from '../../hooks/auth/useProfileForm';

export function ProfileEditorScreen() {
  const { t } = useTranslation();
  const { form, saveProfile } = useProfileForm();
  return (
    <ServerFormScreen
      title={t('settings.profile.title')}
      form={form}
      submitLabel={t('common.save')}
      successMessage={t('settings.profile.saved')}
      onSubmit={saveProfile}
    >
      <ProfileFields form={form} />
    </ServerFormScreen>
  );
}
