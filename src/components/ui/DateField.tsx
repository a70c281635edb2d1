import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_DATE, MIN_DATE } from '../../config/limits';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { ButtonField } from './ButtonField';
import type { ControlProps } from './TextField';

interface DateFieldProps {
  label: string;
  hint?: string;
  placeholder?: string;
  minimumDate?: string;
  maximumDate?: string;
  /** Where the picker opens while the field is empty. Defaults to today. */
  initialDate?: string;
}

export function DateField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & DateFieldProps,
) {
  const { control, name, label, hint, minimumDate = MIN_DATE, maximumDate = MAX_DATE } = props;
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatRelativeDate } = useDateFormatter();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: string | null = field.value;

  return (
    <View>
      <ButtonField
        label={label}
        hint={hint}
        errorCode={fieldState.error?.message}
        valueLabel={date && formatRelativeDate(date)}
        placeholder={props.placeholder ?? t('common.choose')}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        isOpen={isOpen}
        title={label}
        value={date ?? props.initialDate ?? today}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
