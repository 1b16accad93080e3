import { useMemo } from 'react';
import { useToday } from '../contexts/ClockContext.js';
import { useSettings } from '../contexts/DataContext.js';
import { useDevicePreferences } from '../contexts/DevicePreferencesContext.js';
import {
  formatDate,
  formatDateRange,
  formatLongDate,
  formatRelativeDay,
  formatShortDate,
} from '../i18n/formatDates.js';
import { formatCurrency, formatRate } from '../i18n/formatNumbers.js';
import {
  formatCompactTime,
  formatCompactTimeRange,
  formatShiftTimes,
  formatShortTime,
  formatTime,
  formatTimeRange,
} from '../i18n/formatTimes.js';
import { describeShift } from '../i18n/shiftStrings.js';

/** Returns the i18n formatters bound to the currency, the device's clock format and today. */
export function useFormatters() {
  const { currency } = useSettings();
  const { uses24HourClock } = useDevicePreferences();
  const today = useToday();

  return useMemo(
    () => ({
      formatCurrency: (amount) => formatCurrency(amount, currency),
      formatRate: (rate) => formatRate(rate, currency),
      formatTime: (time) => formatTime(time, uses24HourClock),
      formatShortTime: (time) => formatShortTime(time, uses24HourClock),
      formatCompactTime: (time) => formatCompactTime(time, uses24HourClock),
      formatCompactTimeRange: (times) => formatCompactTimeRange(times, uses24HourClock),
      formatTimeRange: (times) => formatTimeRange(times, uses24HourClock),
      formatShiftTimes: (shift) => formatShiftTimes(shift, uses24HourClock),
      describeShift: (shift, workplace) => describeShift(shift, workplace, uses24HourClock),
      formatDate: (date) => formatDate(date, today),
      formatShortDate: (date) => formatShortDate(date, today),
      formatLongDate: (date) => formatLongDate(date, today),
      formatDateRange: (range) => formatDateRange(range, today),
      formatRelativeDay: (timing) => formatRelativeDay(timing, today),
    }),
    [currency, uses24HourClock, today],
  );
}
