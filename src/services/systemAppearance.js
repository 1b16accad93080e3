import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Themes what the system draws: pickers, the keyboard, the share sheet and the root view. */
export const systemAppearance = {
  /** `preference` is "system", "light" or "dark". */
  setColorScheme(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
  setBackgroundColor: setBackgroundColorAsync,
};
