import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { joinSpoken } from '../i18n/formatText.js';

const VISIBILITY_MILLISECONDS = { plain: 5000, withAction: 8000 };

let visibleAction;

/** `tone` is "success", "warning" or "error". `action` is an optional `{ label, onPress }`. */
export function showToast({ tone = 'success', message, detail, action }) {
  visibleAction = action;
  AccessibilityInfo.announceForAccessibility(joinSpoken(message, detail));
  Toast.show({
    type: 'message',
    visibilityTime: action ? VISIBILITY_MILLISECONDS.withAction : VISIBILITY_MILLISECONDS.plain,
    props: { tone, message, detail, action },
  });
}

export function hideToast() {
  visibleAction = undefined;
  Toast.hide();
}

/** Hides the toast only if it offers an action; a warning or an error stays. */
export function hideActionToast() {
  if (visibleAction) hideToast();
}

/** Warns about the change that was just saved, and keeps its Undo if it offered one. */
export function showSaveWarning({ message, detail }) {
  showToast({ tone: 'warning', message, detail, action: visibleAction });
}
