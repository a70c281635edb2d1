import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

const COUNTER_THRESHOLD = 0.8;

export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

type TextFieldProps<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Omit<FieldProps, 'errorCode'> &
  Omit<TextInputProps, 'value' | 'maxLength'> & {
    /** Shows a counter near this length. Longer text is an error, and is never cut. */
    lengthLimit?: number;
    isPassword?: boolean;
  };

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { control, name, label, labelAccessory, hint, lengthLimit, isPassword, ...inputProps } =
    props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isRevealed, setIsRevealed] = useState(false);
  const showsCounter = lengthLimit !== undefined && value.length >= lengthLimit * COUNTER_THRESHOLD;

  return (
    <Field
      label={label}
      labelAccessory={labelAccessory}
      hint={hint}
      errorCode={fieldState.error?.message}
      counter={showsCounter && <LengthCounter length={value.length} limit={lengthLimit} />}
    >
      <TextInput
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
        {...(isPassword && {
          icon: 'lock-closed-outline',
          secureTextEntry: !isRevealed,
          autoCapitalize: 'none',
          autoCorrect: false,
          trailing: (
            <IconButton
              isPlain
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'common.hideText' : 'common.showText')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          ),
        })}
        {...inputProps}
      />
    </Field>
  );
}

export function LengthCounter({ length, limit }: { length: number; limit: number }) {
  if (length < limit * COUNTER_THRESHOLD) return null;
  return (
    <Text variant="metadata" color={length > limit ? 'danger' : 'secondaryText'}>
      {length}/{limit}
    </Text>
  );
}
