import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 330;

/** Whether a line holds little text, because the screen is narrow or the text is large. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
