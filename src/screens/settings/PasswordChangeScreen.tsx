import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { ServerFormScreen } from '../../components/ui/ServerFormScreen';
import { TextField } from '../../components/ui/TextField';
import { passwordChangeSchema } from '../../domain/credentials';
import { useChangePasswordMutation } from '../../generated/api';

export function PasswordChangeScreen() {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  return (
    <ServerFormScreen
      title={t('settings.password.title')}
      form={form}
      submitLabel={t('common.save')}
      successMessage={t('settings.password.saved')}
      onSubmit={(passwordChange) => changePassword({ passwordChange }).unwrap()}
    >
      {(submit) => (
        <>
          <TextField
            control={form.control}
            name="currentPassword"
            label={t('settings.password.current')}
            isPassword
            autoComplete="current-password"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <TextField
            control={form.control}
            name="newPassword"
            label={t('settings.password.new')}
            hint={t('auth.passwordHint')}
            isPassword
            autoComplete="new-password"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
          <Banner
            tone="primary"
            icon="phone-portrait"
            message={t('settings.password.otherDevices')}
          />
        </>
      )}
    </ServerFormScreen>
  );
}
