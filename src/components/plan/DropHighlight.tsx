import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { radii } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';

export interface DropTargetProps {
  dayIndex: number;
  /** The day that a dragged item is over. */
  dropIndex: DerivedValue<number | null>;
}

/** Outlines its parent while a dragged item is over that day. */
export function DropHighlight({ dayIndex, dropIndex, inset }: DropTargetProps & { inset: number }) {
  const styles = useStyles();
  const visibility = useAnimatedStyle(() => ({ opacity: dropIndex.get() === dayIndex ? 1 : 0 }));
  return <Animated.View style={[styles.highlight, { inset }, visibility]} />;
}

const useStyles = createStyles((colors) => ({
  highlight: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: radii.button,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
}));
