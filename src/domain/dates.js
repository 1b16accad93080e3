// A "date" is a `YYYY-MM-DD` string, a "month" is `YYYY-MM`, and a "range" is an inclusive
// `{ startDate, endDate }`. Dates compare and sort as strings. Day arithmetic runs in UTC, where
// every day has 24 hours; it is in hot loops, so it avoids date-fns's parser and formatter.
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { splitIntoChunks } from './records.js';

export const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_DAY = 86_400_000;
/** Epoch day 0, 1970-01-01, was a Thursday. */
export const EPOCH_WEEKDAY = 4;

/** Returns `value` modulo `divisor`, non-negative also for a negative `value`. */
export function getModulo(value, divisor) {
  return ((value % divisor) + divisor) % divisor;
}

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

export function toEpochDay(date) {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay) {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the date of `instant` (a timestamp, epoch milliseconds or Date) in device time. */
export function toLocalDate(instant) {
  const value = new Date(instant);
  return `${value.getFullYear()}-${padTwoDigits(value.getMonth() + 1)}-${padTwoDigits(value.getDate())}`;
}

/** Returns a Date in device time. `time` defaults to noon, as some zones skip midnight. */
export function toDateObject(date, time = '12:00') {
  const [year, month, day] = date.split('-');
  const [hours, minutes] = time.split(':');
  return new Date(Number(year), Number(month) - 1, Number(day), Number(hours), Number(minutes));
}

export function addDays(date, dayCount) {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `endDate` minus `startDate`, in days. */
export function countDaysBetween(startDate, endDate) {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return getModulo(toEpochDay(date) + EPOCH_WEEKDAY, DAYS_PER_WEEK);
}

export function getYear(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns 0 for January through 11 for December. */
export function getMonthIndex(dateOrMonth) {
  return Number(dateOrMonth.slice(5, 7)) - 1;
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getDayOfMonth(date) {
  return Number(date.slice(8, 10));
}

export function addMonths(month, monthCount) {
  return getMonth(toLocalDate(addMonthsToDate(toDateObject(`${month}-01`), monthCount)));
}

/** Returns `endMonth` minus `startMonth`, in months. */
export function countMonthsBetween(startMonth, endMonth) {
  return differenceInCalendarMonths(
    toDateObject(`${endMonth}-01`),
    toDateObject(`${startMonth}-01`),
  );
}

/** Returns `dayOfMonth` in `month`, or the month's last day when the month is shorter. */
export function getClampedDate(month, dayOfMonth) {
  const dayCount = getDaysInMonth(toDateObject(`${month}-01`));
  return `${month}-${padTwoDigits(Math.min(dayOfMonth, dayCount))}`;
}

export function listMonthsOfYear(year) {
  return Array.from({ length: 12 }, (_, monthIndex) => `${year}-${padTwoDigits(monthIndex + 1)}`);
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Returns the range that contains `date`, among `dayCount`-day ranges aligned to `anchorDate`. */
export function getCycleRange(date, anchorDate, dayCount) {
  const startDate = addDays(date, -getModulo(countDaysBetween(anchorDate, date), dayCount));
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

export function getWeekRange(date, startWeekday) {
  return getCycleRange(date, addDays(date, startWeekday - getWeekday(date)), DAYS_PER_WEEK);
}

export function getMonthRange(month) {
  return { startDate: `${month}-01`, endDate: getClampedDate(month, 31) };
}

/** Extends both ends of `range` to the boundaries of the ranges that `getRange(date)` returns. */
export function extendRange(range, getRange) {
  return {
    startDate: getRange(range.startDate).startDate,
    endDate: getRange(range.endDate).endDate,
  };
}

/** Returns the smallest range that contains `range` and each of `dates`. */
export function extendRangeToDates(range, dates) {
  return {
    startDate: dates.reduce(getEarlierDate, range.startDate),
    endDate: dates.reduce(getLaterDate, range.endDate),
  };
}

/** Returns the smallest range that contains both ranges. */
export function mergeRanges(firstRange, secondRange) {
  return extendRangeToDates(firstRange, [secondRange.startDate, secondRange.endDate]);
}

/** Returns the dates that two overlapping ranges share. */
export function intersectRanges(firstRange, secondRange) {
  return {
    startDate: getLaterDate(firstRange.startDate, secondRange.startDate),
    endDate: getEarlierDate(firstRange.endDate, secondRange.endDate),
  };
}

/** Returns the whole weeks that a calendar grid shows for `month`. */
export function getMonthGridRange(month, startWeekday) {
  return extendRange(getMonthRange(month), (date) => getWeekRange(date, startWeekday));
}

export function isInRange(date, range) {
  return date >= range.startDate && date <= range.endDate;
}

export function isSameRange(firstRange, secondRange) {
  return (
    firstRange.startDate === secondRange.startDate && firstRange.endDate === secondRange.endDate
  );
}

export function listDates({ startDate, endDate }) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

/** Returns the dates of `range` in rows of seven. */
export function listWeeks(range) {
  return splitIntoChunks(listDates(range), DAYS_PER_WEEK);
}

/** Returns the seven weekday numbers in order from `startWeekday`. */
export function listWeekdays(startWeekday) {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, dayIndex) => (startWeekday + dayIndex) % DAYS_PER_WEEK,
  );
}
