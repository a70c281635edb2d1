import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config/layout';
import { Row } from './Stack';

const MIN_CELL_WIDTH = 150;

/** Puts its children side by side at equal widths, and stacks them on a narrow screen. */
export function FieldRow({ children }: { children: ReactNode }) {
  const flexBasis = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap={spacing.gap} align="flex-start" wraps>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
          {child}
        </View>
      ))}
    </Row>
  );
}
