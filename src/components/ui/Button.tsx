import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes } from '../../config/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { resolveColor, Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  danger: 'onPrimary',
  secondaryDanger: 'danger',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isLoading, isDisabled } = props;
  const { colors } = useTheme();
  // Large labels wrap, which would leave the icon alone at the button's edge.
  const showsIcon = !useIsLargeText() && !isLoading;
  const contentColor = CONTENT_COLORS[variant];
  const backgroundColor = {
    primary: colors.primary,
    secondary: colors.tones.primary.tint,
    plain: undefined,
    danger: colors.danger,
    secondaryDanger: colors.tones.danger.tint,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, props.style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={resolveColor(colors, contentColor)} />}
      {icon && showsIcon && <Icon name={icon} size={isCompact ? 18 : 20} color={contentColor} />}
      <Text
        variant={isCompact ? 'control' : 'cardTitle'}
        weight="semibold"
        color={contentColor}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: sizes.button,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 12, borderRadius: radii.field },
});
