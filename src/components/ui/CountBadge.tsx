import { View } from 'react-native';
import { radii } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for 0. `isInverted` is for a primary background. */
export function CountBadge({ count, isInverted }: { count: number; isInverted?: boolean }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, isInverted && styles.inverted]}>
      <Text
        variant="tab"
        weight="semibold"
        color={isInverted ? 'primary' : 'onPrimary'}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  inverted: { backgroundColor: colors.onPrimary },
}));
