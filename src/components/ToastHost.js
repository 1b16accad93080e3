import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { DARK_COLORS } from '../constants/colors.js';
import { DURATION, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens.js';
import { useDevicePreferences } from '../contexts/DevicePreferencesContext.js';
import { commonStrings } from '../i18n/commonStrings.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { hideToast } from './showToast.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// A toast is dark in both themes.
const TONE_ICONS = {
  success: { name: 'check-circle', color: DARK_COLORS.positive },
  warning: { name: 'alert', color: DARK_COLORS.overtime },
  error: { name: 'alert-circle', color: DARK_COLORS.error },
};

// A hidden toast stays mounted off screen, where a screen reader would still reach its action.
const TOAST_CONFIG = {
  message: ({ isVisible, props }) => (isVisible ? <ToastMessage {...props} /> : null),
};

/** Renders the toasts of `showToast` at the top, clear of the keyboard and of Save. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { isMotionReduced } = useDevicePreferences();
  const animationConfig = { type: 'timing', duration: isMotionReduced ? 0 : DURATION.medium };
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top}
      animationConfig={animationConfig}
    />
  );
}

function ToastMessage({ tone, message, detail, action }) {
  const { colors } = useTheme();

  function handleAction() {
    hideToast();
    action.onPress();
  }

  return (
    <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <Icon {...TONE_ICONS[tone]} size="md" />
      <View style={styles.texts}>
        <Text variant="label" color="inverseOnSurface">
          {message}
        </Text>
        {detail && (
          <Text variant="caption" color="inverseOnSurface">
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={handleAction} style={styles.action}>
          <Text variant="label" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="close"
        label={commonStrings.dismiss}
        color="inverseOnSurface"
        onPress={hideToast}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: 48,
    marginHorizontal: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.lg,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  texts: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
