import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export async function playSelectionHaptic() {
  try {
    // On Android the other haptics functions need the VIBRATE permission.
    if (Platform.OS === 'android') await performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
    else await selectionAsync();
  } catch {
    // A device without a haptic engine rejects; the selection itself is unaffected.
  }
}
