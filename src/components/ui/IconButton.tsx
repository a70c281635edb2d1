import { View } from 'react-native';
import { radii, sizes } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without the round surface behind the icon. */
  isPlain?: boolean;
  isDisabled?: boolean;
  color?: ColorName;
  badgeCount?: number;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, isPlain, isDisabled, color, badgeCount = 0 } = props;
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.target}>
      <View style={[styles.circle, !isPlain && styles.surface]}>
        <Icon name={icon} color={color ?? (isPlain ? 'secondaryText' : 'text')} />
      </View>
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
