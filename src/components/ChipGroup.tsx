import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/layout';

/** Chips that wrap, so that every choice is visible. Their touch targets space the lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.smallGap,
    marginVertical: -4,
  },
});
