import { MAX_FONT_SCALE } from '../constants/tokens.js';
import { Text } from './Text.js';

/** One line that shrinks to fit, for a figure that must be neither cut nor wrapped. */
export function FittedText(props) {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      {...props}
    />
  );
}
