import { Keyboard, StyleSheet } from 'react-native';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text, type ColorName } from './Text';
import { Touchable } from './Touchable';

interface ButtonFieldProps extends FieldProps {
  valueLabel: string | null;
  placeholder: string;
  icon?: IconName;
  iconColor?: ColorName;
  hasChevron?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. */
export function ButtonField(props: ButtonFieldProps) {
  const { valueLabel, placeholder, icon, iconColor, hasChevron, onPress, ...fieldProps } = props;
  const boxStyles = useFieldBoxStyles();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${props.label}: ${valueLabel ?? placeholder}`}
        onPress={openPicker}
        style={[boxStyles.box, styles.box, props.errorCode !== undefined && boxStyles.invalid]}
      >
        {icon && <Icon name={icon} size={18} color={iconColor ?? 'secondaryText'} />}
        <Text color={valueLabel === null ? 'secondaryText' : 'text'} style={styles.value}>
          {valueLabel ?? placeholder}
        </Text>
        {hasChevron && <Icon name="chevron-down" size={16} />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 8 },
  value: { flexGrow: 1, paddingVertical: 8 },
});
