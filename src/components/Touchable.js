import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../constants/tokens.js';

/** A Pressable that dims while pressed or disabled. Its role defaults to "button". */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
