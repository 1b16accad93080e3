import { getCalendars, getLocales, Weekday } from 'expo-localization';

export function getDeviceLocale() {
  const [calendar] = getCalendars();
  const [locale] = getLocales();
  return {
    weekStart: calendar.firstWeekday === Weekday.MONDAY ? 1 : 0,
    uses24HourClock: calendar.uses24hourClock === true,
    regionCode: locale.regionCode,
  };
}
