// A window is `{ start, length, period }` in wall-clock epoch minutes, repeating without end.
import { DAYS_PER_WEEK, EPOCH_WEEKDAY, getModulo } from '../dates.js';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../times.js';

/** Returns a daily window when the weekdays are null, else a weekly one. Equal ends are empty. */
export function createWindow({ startWeekday, startTime, endWeekday, endTime }) {
  const isWeekly = startWeekday !== null;
  const period = isWeekly ? DAYS_PER_WEEK * MINUTES_PER_DAY : MINUTES_PER_DAY;
  const toMinute = (weekday, time) =>
    (isWeekly ? (weekday - EPOCH_WEEKDAY) * MINUTES_PER_DAY : 0) + toMinuteOfDay(time);
  const start = toMinute(startWeekday, startTime);
  return { start, length: getModulo(toMinute(endWeekday, endTime) - start, period), period };
}

/** Returns how many minutes of the half-open `{ start, end }` intervals lie inside `window`. */
export function countMinutesInWindow(intervals, window) {
  return intervals.reduce(
    (total, { start, end }) =>
      total + countWindowMinutesBefore(end, window) - countWindowMinutesBefore(start, window),
    0,
  );
}

/** Returns the cumulative window minutes from `window.start` up to `minute`. */
function countWindowMinutesBefore(minute, { start, length, period }) {
  const fullPeriodCount = Math.floor((minute - start) / period);
  return fullPeriodCount * length + Math.min(getModulo(minute - start, period), length);
}
