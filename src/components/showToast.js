import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { joinSpoken } from '../i18n/formatText.js';

const VISIBILITY_MILLISECONDS = { plain: 5000, withAction: 8000 };

/** `tone` is "success", "warning" or "error". `action` is an optional `{ label, onPress }`. */
export function showToast({ tone = 'success', message, detail, action }) {
  AccessibilityInfo.announceForAccessibility(joinSpoken(message, detail));
  Toast.show({
    type: 'message',
    visibilityTime: action ? VISIBILITY_MILLISECONDS.withAction : VISIBILITY_MILLISECONDS.plain,
    props: { tone, message, detail, action },
  });
}

export function hideToast() {
  Toast.hide();
}
