import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

/** react-native-web always reports a `fontScale` of 1. This reports the root font size instead. */
export function reportFontScaleOnResize(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    const { fontSize } = getComputedStyle(document.documentElement);
    window.fontScale = parseFloat(fontSize) / DEFAULT_FONT_SIZE_PX;
  });
}
