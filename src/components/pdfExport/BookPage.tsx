import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';

export const PAGE_RADIUS = 8;

interface BookPageProps {
  /** A page may span several list rows, of which only the first and the last have these edges. */
  hasTop: boolean;
  hasBottom: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function BookPage({ hasTop, hasBottom, style, children }: BookPageProps) {
  const styles = useStyles();
  return (
    <View style={[styles.page, hasTop && styles.top, hasBottom && styles.bottom, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: {
    marginHorizontal: spacing.smallGap,
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  top: {
    borderTopWidth: 1,
    borderTopLeftRadius: PAGE_RADIUS,
    borderTopRightRadius: PAGE_RADIUS,
  },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: PAGE_RADIUS,
    borderBottomRightRadius: PAGE_RADIUS,
  },
}));
