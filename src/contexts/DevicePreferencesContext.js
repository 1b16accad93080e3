import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useResumeEffect } from '../hooks/useResumeEffect.js';
import { useServices } from './ServicesContext.js';

const DevicePreferencesContext = createContext(null);

export function DevicePreferencesProvider({ children }) {
  const { getDeviceLocale } = useServices();
  const [{ uses24HourClock, regionCode }, setLocale] = useState(getDeviceLocale);
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useResumeEffect(() => setLocale(getDeviceLocale()));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  const preferences = useMemo(
    () => ({ uses24HourClock, regionCode, isMotionReduced }),
    [uses24HourClock, regionCode, isMotionReduced],
  );
  return <DevicePreferencesContext value={preferences}>{children}</DevicePreferencesContext>;
}

/** Returns `{ uses24HourClock, regionCode, isMotionReduced }`. */
export function useDevicePreferences() {
  return useContext(DevicePreferencesContext);
}
