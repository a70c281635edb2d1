import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type ControlProps } from '../ui/TextField';
import type { TextInputProps } from '../ui/TextInput';

type EmailFieldProps = Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'> & {
  hint?: string;
};

export function EmailField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & EmailFieldProps,
) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('auth.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      // iOS offers and saves a password only beside a field that is marked as the user name.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
