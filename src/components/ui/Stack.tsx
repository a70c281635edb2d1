import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../config/layout';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fills?: boolean;
  wraps?: boolean;
}

export function Column(props: StackProps) {
  const { gap = spacing.gap, align, justify, fills, wraps, style, ...viewProps } = props;
  return (
    <View
      {...viewProps}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        fills && { flex: 1, minWidth: 0 },
        wraps && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}

export function Row({ gap = spacing.smallGap, align = 'center', style, ...props }: StackProps) {
  return <Column gap={gap} align={align} {...props} style={[{ flexDirection: 'row' }, style]} />;
}
