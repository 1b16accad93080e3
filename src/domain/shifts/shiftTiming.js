// "Local timing" is `{ date, startTime, endTime }` in device time, as forms show it.
import { addDays, toLocalDate } from '../dates.js';
import {
  convertToOffsetOf,
  countMinutesUntil,
  createLocalTimestamp,
  getOffsetMinutes,
  hasDeviceOffset,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  toEpochMinute,
  toLocalTime,
  toLocalTimestamp,
} from '../times.js';

export function getElapsedMinutes({ start, end }) {
  return toEpochMinute(end) - toEpochMinute(start);
}

/** Returns the minutes by which the clocks go forward during the shift; usually 0. */
export function getOffsetChange({ start, end }) {
  return start.slice(-6) === end.slice(-6) ? 0 : getOffsetMinutes(end) - getOffsetMinutes(start);
}

export function getPaidMinutes(shift) {
  return getElapsedMinutes(shift) - shift.breakMin;
}

/** The date that a shift is paid on. It does not depend on the device's time zone. */
export function getPayDate(shift) {
  return shift.start.slice(0, 10);
}

/** The date that a shift is displayed on. */
export function getLocalStartDate(shift) {
  return toLocalDate(shift.start);
}

export function isInDeviceTimeZone(shift) {
  return hasDeviceOffset(shift.start) && hasDeviceOffset(shift.end);
}

export function getLocalTiming(shift) {
  return {
    date: getLocalStartDate(shift),
    startTime: toLocalTime(shift.start),
    endTime: toLocalTime(shift.end),
  };
}

/** Returns "endNotAfterStart", "durationTooLong", "breakTooLong", or null when valid. */
export function findTimingError(shift) {
  const elapsedMinutes = getElapsedMinutes(shift);
  if (elapsedMinutes <= 0) return 'endNotAfterStart';
  if (elapsedMinutes + getOffsetChange(shift) > MINUTES_PER_DAY) return 'durationTooLong';
  if (shift.breakMin >= elapsedMinutes) return 'breakTooLong';
  return null;
}

/** Returns `{ start, end }`. An `endTime` at or before `startTime` is on the next day. */
export function createTimestamps({ date, startTime, endTime }) {
  const start = createLocalTimestamp(date, startTime);
  const end = createLocalTimestamp(endTime > startTime ? date : addDays(date, 1), endTime);
  const elapsedMinutes = getElapsedMinutes({ start, end });

  if (elapsedMinutes <= 0) {
    // Daylight saving skipped `startTime`, which moved `start` to or past `end`.
    const duration = countMinutesUntil(startTime, endTime) * MILLISECONDS_PER_MINUTE;
    return { start, end: toLocalTimestamp(Date.parse(start) + duration) };
  }
  if (elapsedMinutes + getOffsetChange({ start, end }) > MINUTES_PER_DAY) {
    // Daylight saving skipped `endTime`, which moved `end` past 24 wall-clock hours.
    return { start, end: convertToOffsetOf(end, start) };
  }
  return { start, end };
}

/**
 * Returns `{ start, end }` for `shift` after an edit to its local timing. Unless the date changes,
 * an unedited timestamp is not rewritten, and a shift from another time zone keeps its offsets.
 */
export function updateTimestamps(shift, localTiming) {
  const previous = getLocalTiming(shift);
  const edited = createTimestamps(localTiming);
  if (localTiming.date !== previous.date) return edited;

  const isStartEdited = localTiming.startTime !== previous.startTime;
  const isEndEdited =
    localTiming.endTime !== previous.endTime ||
    (isStartEdited && toLocalDate(edited.end) !== toLocalDate(shift.end));
  const getEditedTimestamp = (field) =>
    isInDeviceTimeZone(shift) ? edited[field] : convertToOffsetOf(edited[field], shift[field]);

  return {
    start: isStartEdited ? getEditedTimestamp('start') : shift.start,
    end: isEndEdited ? getEditedTimestamp('end') : shift.end,
  };
}
