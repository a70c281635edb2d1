import { StyleSheet } from 'react-native';
import { sizes } from '../../config/layout';
import { Icon, type IconName } from './Icon';
import { Text, type ColorName } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextLink({ label, onPress, icon, color = 'primary', isDisabled }: TextLinkProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.link}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="control" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full-size target from making its line taller.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -12,
  },
});
