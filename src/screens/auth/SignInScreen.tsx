import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/EmailField';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/Field';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { TextLink } from '../../components/ui/TextLink';
import { signInSchema } from '../../domain/credentials';
import { useSignInMutation } from '../../generated/api';
import { useRuntimeManager } from '../../hooks/useRuntime';
import { useIsOnline } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const runtimeManager = useRuntimeManager();
  const runtimeState = runtimeManager.getState();
  const [signIn, { error }] = useSignInMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const [submit, isSubmitting] = useSubmit(form, async (signInRequest) => {
    const { data: tokens } = await signIn({ signInRequest });
    if (tokens) await runtimeManager.signIn(tokens);
  });

  return (
    <AuthLayout isWelcome title={t('auth.signIn.title')}>
      {runtimeState.status === 'open' && runtimeState.didSessionExpire && (
        <Banner tone="primary" icon="key-outline" message={t('auth.signIn.sessionExpired')} />
      )}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <FieldError code={error?.code} />
      <Column align="flex-end">
        <TextLink
          label={t('auth.signIn.forgotPassword')}
          onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
        />
      </Column>
      <Button
        label={t('auth.signIn.submit')}
        onPress={submit}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
      />
      <Row gap={4} justify="center" wraps>
        <Text variant="control" weight="regular" color="secondaryText">
          {t('auth.signIn.newHere')}
        </Text>
        <TextLink
          label={t('auth.signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
        />
      </Row>
    </AuthLayout>
  );
}
