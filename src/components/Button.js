import { ActivityIndicator, StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const VARIANT_ROLES = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  text: { background: null, foreground: 'primary' },
  destructiveText: { background: null, foreground: 'error' },
};

/** A button whose label wraps under large text, which Paper's Button would cut. */
export function Button({ label, icon, variant = 'filled', isBusy, disabled, style, ...props }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_ROLES[variant];

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      borderless
      style={[
        styles.button,
        background && [styles.contained, { backgroundColor: colors[background] }],
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <>
        {isBusy && <ActivityIndicator color={colors[foreground]} />}
        {icon && !isBusy && <Icon name={icon} size="md" color={foreground} />}
        <Text
          variant={background ? 'subtitle' : 'label'}
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  contained: { minHeight: 50, paddingHorizontal: SPACING.xl },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
