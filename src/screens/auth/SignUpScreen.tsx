import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/EmailField';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { Button } from '../../components/ui/Button';
import { CheckboxField } from '../../components/ui/CheckboxField';
import { TextField } from '../../components/ui/TextField';
import { signUpSchema } from '../../domain/credentials';
import { useSignUpMutation } from '../../generated/api';
import { useRuntimeManager } from '../../hooks/useRuntime';
import { useIsOnline } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const runtimeManager = useRuntimeManager();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: route.params.email, password: '', acceptsTerms: false },
  });
  const [submit, isSubmitting] = useSubmit(form, async (signUpRequest) => {
    await runtimeManager.signIn(await signUp({ signUpRequest }).unwrap());
  });

  return (
    <AuthLayout title={t('auth.signUp.title')} onBack={navigation.goBack}>
      <EmailField
        control={form.control}
        name="email"
        hint={t('auth.signUp.emailHint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
      />
      <CheckboxField control={form.control} name="acceptsTerms" label={t('auth.signUp.accept')} />
      <Button
        label={t('auth.signUp.submit')}
        onPress={submit}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
      />
      <LegalLinks />
    </AuthLayout>
  );
}
