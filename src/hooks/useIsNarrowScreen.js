import { useWindowDimensions } from 'react-native';
import { NARROW_SCREEN_WIDTH } from '../constants/tokens.js';

export function useIsNarrowScreen() {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
