import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/**
 * Reloads the app when it resumes in another time zone. Hermes caches the zone for the life of its
 * runtime, so `Date` would otherwise disagree with the clock and the native pickers.
 */
export function enableTimeZoneReload() {
  const getTimeZone = () => getCalendars()[0].timeZone;
  const launchTimeZone = getTimeZone();
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && getTimeZone() !== launchTimeZone) {
      reloadAppAsync('The time zone changed');
    }
  });
}
