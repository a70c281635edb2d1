import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/EmailField';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { passwordResetSchema } from '../../domain/credentials';
import { useRequestPasswordResetMutation } from '../../generated/api';
import { useIsOnline } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';

export function PasswordResetScreen({ navigation, route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [requestReset, { isSuccess, originalArgs }] = useRequestPasswordResetMutation();
  const form = useForm({ resolver: zodResolver(passwordResetSchema), defaultValues: route.params });
  const [submit, isSubmitting] = useSubmit(form, (passwordResetRequest) =>
    requestReset({ passwordResetRequest }).unwrap(),
  );

  if (isSuccess && originalArgs) {
    const { email } = originalArgs.passwordResetRequest;
    return (
      <AuthLayout title={t('auth.reset.sentTitle')} onBack={navigation.goBack}>
        <Banner tone="success" icon="mail" message={t('auth.reset.sentMessage', { email })} />
        <Text color="secondaryText">{t('auth.reset.sentHint')}</Text>
        <Button label={t('auth.reset.backToSignIn')} onPress={navigation.goBack} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('auth.reset.title')} onBack={navigation.goBack}>
      <Text color="secondaryText">{t('auth.reset.message')}</Text>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('auth.reset.submit')}
        onPress={submit}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
      />
    </AuthLayout>
  );
}
