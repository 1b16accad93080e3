import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/tokens.js';

/** Whether the text scale is too large for side-by-side layouts. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_FONT_SCALE.bar;
}
