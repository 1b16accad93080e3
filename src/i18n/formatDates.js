// The month grid formats 42 dates per render, so names come from lists, not from date-fns `format`.
import {
  countDaysBetween,
  getDayOfMonth,
  getMonth,
  getMonthIndex,
  getWeekday,
  getYear,
} from '../domain/dates.js';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
export const SHORT_WEEKDAY_NAMES = WEEKDAY_NAMES.map((name) => name.slice(0, 3));

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** "January" */
export function formatMonthName(dateOrMonth) {
  return MONTH_NAMES[getMonthIndex(dateOrMonth)];
}

/** "Jan" */
export function formatShortMonthName(dateOrMonth) {
  return formatMonthName(dateOrMonth).slice(0, 3);
}

/** "January 2027" */
export function formatMonthYear(dateOrMonth) {
  return `${formatMonthName(dateOrMonth)} ${getYear(dateOrMonth)}`;
}

/** ", 2028", or "" when `date` is in the year of `today`. Without `today` the year is shown. */
function formatYearSuffix(date, today) {
  return today && getYear(today) === getYear(date) ? '' : `, ${getYear(date)}`;
}

/** "Jan 16" */
export function formatMonthDay(date) {
  return `${formatShortMonthName(date)} ${getDayOfMonth(date)}`;
}

/** "Jan 16", with the year unless it is that of `today`. */
export function formatShortDate(date, today) {
  return formatMonthDay(date) + formatYearSuffix(date, today);
}

/** "Sat, Jan 16", with the year unless it is that of `today`. */
export function formatDate(date, today) {
  return `${SHORT_WEEKDAY_NAMES[getWeekday(date)]}, ${formatShortDate(date, today)}`;
}

/** "Saturday, January 16", with the year unless it is that of `today`. */
export function formatLongDate(date, today) {
  const monthDay = `${formatMonthName(date)} ${getDayOfMonth(date)}`;
  return `${WEEKDAY_NAMES[getWeekday(date)]}, ${monthDay}${formatYearSuffix(date, today)}`;
}

/** "Jan 10–16" or "Dec 27 – Jan 9", with years unless the range is near `today`. */
export function formatDateRange({ startDate, endDate }, today) {
  if (startDate === endDate) return formatShortDate(startDate, today);
  const yearSuffix = formatYearSuffix(endDate, today);
  if (getMonth(startDate) === getMonth(endDate)) {
    return `${formatMonthDay(startDate)}–${getDayOfMonth(endDate)}${yearSuffix}`;
  }
  const monthDays = `${formatMonthDay(startDate)} – ${formatMonthDay(endDate)}`;
  if (getYear(startDate) === getYear(endDate)) return monthDays + yearSuffix;

  const isNearToday = (date) => today && Math.abs(countDaysBetween(today, date)) < 120;
  if (isNearToday(startDate) && isNearToday(endDate)) return monthDays;
  return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}

const EVENING_START_TIME = '17:00';

/** "Today", "Tonight", "Tomorrow" or "Sat, Jan 16", for a shift on `date` at `startTime`. */
export function formatRelativeDay({ date, startTime }, today) {
  const dayDifference = countDaysBetween(today, date);
  if (dayDifference === 0) return startTime >= EVENING_START_TIME ? 'Tonight' : 'Today';
  return dayDifference === 1 ? 'Tomorrow' : formatDate(date, today);
}
