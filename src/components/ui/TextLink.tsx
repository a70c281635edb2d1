import { StyleSheet } from 'react-native';
import { sizes } from '../../config/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text, type ColorName } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  /** For screen readers, where `label` alone does not name the target. */
  accessibleLabel?: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextLink(props: TextLinkProps) {
  const { label, accessibleLabel = label, onPress, icon, color = 'primary', isDisabled } = props;
  const style = [styles.link, !useIsLargeText() && styles.inline];
  return (
    <Touchable aria-label={accessibleLabel} onPress={onPress} disabled={isDisabled} style={style}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="control" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  // Keeps a full-size target from making its line taller.
  inline: { marginVertical: -12 },
});
