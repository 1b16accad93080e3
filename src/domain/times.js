// A "time" is an `HH:mm` string. A "timestamp" is an ISO 8601 date and time with a UTC offset.
import { formatISO } from 'date-fns/formatISO';
import { getModulo, padTwoDigits, toDateObject } from './dates.js';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const MILLISECONDS_PER_MINUTE = 60_000;

export function toMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** Wraps around midnight in both directions. */
export function fromMinuteOfDay(minuteOfDay) {
  const wrapped = getModulo(minuteOfDay, MINUTES_PER_DAY);
  const hours = Math.floor(wrapped / MINUTES_PER_HOUR);
  return `${padTwoDigits(hours)}:${padTwoDigits(wrapped % MINUTES_PER_HOUR)}`;
}

export function addMinutesToTime(time, minuteCount) {
  return fromMinuteOfDay(toMinuteOfDay(time) + minuteCount);
}

/** Returns the wall-clock minutes from `startTime` to the next `endTime`: 1 to 1440. */
export function countMinutesUntil(startTime, endTime) {
  const difference = toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
  return difference > 0 ? difference : difference + MINUTES_PER_DAY;
}

/** Returns the time of `instant` (a timestamp, epoch milliseconds or Date) in device time. */
export function toLocalTime(instant) {
  const value = new Date(instant);
  return `${padTwoDigits(value.getHours())}:${padTwoDigits(value.getMinutes())}`;
}

/** Returns `instant` (epoch milliseconds or Date) with the device's offset at that instant. */
export function toLocalTimestamp(instant) {
  return formatISO(instant);
}

/** A `time` that daylight saving skips moves forward by the length of the gap. */
export function createLocalTimestamp(date, time) {
  return toLocalTimestamp(toDateObject(date, time));
}

export function toEpochMinute(timestamp) {
  return Math.floor(Date.parse(timestamp) / MILLISECONDS_PER_MINUTE);
}

function getOffsetSuffix(timestamp) {
  return timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
}

/** Returns the stored offset of `timestamp`, in minutes east of UTC. */
export function getOffsetMinutes(timestamp) {
  const suffix = getOffsetSuffix(timestamp);
  const magnitude = toMinuteOfDay(suffix.slice(1));
  return suffix.startsWith('-') ? -magnitude : magnitude;
}

export function hasDeviceOffset(timestamp) {
  return getOffsetMinutes(timestamp) === -new Date(timestamp).getTimezoneOffset();
}

/** Returns the instant of `timestamp`, written with the offset of `referenceTimestamp`. */
export function convertToOffsetOf(timestamp, referenceTimestamp) {
  const wallClockMinute = toEpochMinute(timestamp) + getOffsetMinutes(referenceTimestamp);
  const wallClockText = new Date(wallClockMinute * MILLISECONDS_PER_MINUTE).toISOString();
  return wallClockText.slice(0, 19) + getOffsetSuffix(referenceTimestamp);
}
