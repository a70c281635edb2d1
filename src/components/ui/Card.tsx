import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A pressable card is one control to a screen reader, so it holds no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View {...props} style={[styles.card, style]} />;
  return <Touchable {...props} onPress={onPress} style={[styles.card, style]} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.smallGap,
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: colors.cardShadow,
  },
}));
