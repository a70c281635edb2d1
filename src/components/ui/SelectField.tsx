import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { ButtonField } from './ButtonField';
import type { Option } from './OptionSheet';
import type { ControlProps } from './TextField';

export function SelectField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & { label: string; options: readonly Option<string>[] },
) {
  const { control, name, label, options } = props;
  const { t } = useTranslation();
  const { OptionPicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  return (
    <View>
      <ButtonField
        label={label}
        errorCode={fieldState.error?.message}
        valueLabel={selectedOption?.label ?? null}
        placeholder={t('common.choose')}
        icon={selectedOption?.icon}
        iconColor={selectedOption?.tone}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionPicker
        isOpen={isOpen}
        title={label}
        options={options}
        value={selectedOption?.value ?? null}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
