import { useController, type FieldValues } from 'react-hook-form';
import { toggleValue } from '../../../domain/arrays';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import type { Option } from '../../ui/OptionSheet';
import type { ControlProps } from '../../ui/TextField';

interface ChoiceFieldProps {
  label: string;
  options: Option<string>[];
}

/** One of `options` as chips, or several when the field's value is an array. */
export function ChoiceField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & ChoiceFieldProps,
) {
  const { control, name, label, options } = props;
  const { field, fieldState } = useController({ control, name });
  const selection: string | string[] = field.value;
  const allowsMultiple = Array.isArray(selection);

  return (
    <Field label={label} errorCode={fieldState.error?.message}>
      <ChipGroup>
        {options.map(({ value, label: optionLabel }) => (
          <Chip
            key={value}
            role={allowsMultiple ? 'checkbox' : 'radio'}
            label={optionLabel}
            isSelected={allowsMultiple ? selection.includes(value) : selection === value}
            onPress={() => field.onChange(allowsMultiple ? toggleValue(selection, value) : value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
