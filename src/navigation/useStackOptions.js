import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useDevicePreferences } from '../contexts/DevicePreferencesContext.js';

/** Returns the `screenOptions` of every stack. Screens draw their own header with StackScreen. */
export function useStackOptions() {
  const { isMotionReduced } = useDevicePreferences();
  return useMemo(
    () => ({
      headerShown: false,
      headerMode: 'float',
      animation: isMotionReduced ? 'none' : undefined,
      // Without this, turning off the animation also turns off swiping back.
      gestureEnabled: Platform.OS === 'ios',
    }),
    [isMotionReduced],
  );
}
