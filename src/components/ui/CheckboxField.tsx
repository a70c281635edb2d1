import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { sizes } from '../../config/layout';
import { FieldError } from './Field';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import type { ControlProps } from './TextField';
import { Touchable } from './Touchable';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: ControlProps<Values, Output> & { label: string }) {
  const { field, fieldState } = useController({ control, name });
  const isChecked: boolean = field.value;
  return (
    <Column gap={2}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={label}
        onPress={() => field.onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? 'primary' : 'secondaryText'}
        />
        <Text variant="control" weight="regular">
          {label}
        </Text>
      </Touchable>
      <FieldError code={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: sizes.touchTarget },
});
