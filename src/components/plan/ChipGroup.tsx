import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/layout';
import { Row } from '../ui/Stack';

/** Chips that wrap, so that every choice is visible. Their touch targets space the lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return (
    <Row wraps gap={0} style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { columnGap: spacing.smallGap } });
