import { StyleSheet } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/tokens.js';
import { Text } from './Text.js';

/** One line that shrinks to fit, for a figure that must be neither cut nor wrapped. */
export function FittedText({ style, ...props }) {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      style={[styles.text, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // With a fixed line height, a rounding error on iOS can shrink the text to its minimum size.
  text: { lineHeight: null, paddingVertical: 1 },
});
