import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS } from '../constants/tokens.js';
import { Icon } from './Icon.js';

export function IconButton({ icon, label, color = 'onSurface', disabled, style, onPress }) {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      disabled={disabled}
      borderless
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
