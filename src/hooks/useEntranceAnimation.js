import { useLayoutEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useDevicePreferences } from '../contexts/DevicePreferencesContext.js';

/** Returns a value that runs from 0 to 1 in `duration` ms after mount, or 1 under Reduce Motion. */
export function useEntranceAnimation(duration) {
  const { isMotionReduced } = useDevicePreferences();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useLayoutEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, duration]);

  return progress;
}
