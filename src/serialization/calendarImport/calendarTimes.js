// An "instant" is epoch milliseconds. A "wall clock" is a local date and time, encoded as the epoch
// milliseconds of the same date and time in UTC. A "zone" is a function from an instant to its UTC
// offset in milliseconds. A "calendar time" is `{ wallClock, zone, isDate }`.
import { MILLISECONDS_PER_DAY } from '../../domain/dates.js';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_HOUR } from '../../domain/times.js';
import { InvalidComponentError } from './calendarErrors.js';

export const MILLISECONDS_PER_HOUR = MINUTES_PER_HOUR * MILLISECONDS_PER_MINUTE;

const DATE_TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-3]):?([0-5]\d)(?::?(?:[0-5]\d|60))?(Z)?)?$/i;
const DURATION = /^\+?P(?=.*\d)(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/i;
const SECONDS_PER_MINUTE = 60;

export const getUtcOffset = () => 0;

export function getDeviceOffset(instant) {
  return -new Date(instant).getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
}

/** Parses a DATE or DATE-TIME to the minute. `zone` applies unless `text` is in UTC. */
export function parseCalendarTime(text, zone) {
  const [, year, month, day, hours, minutes, utcSuffix] = DATE_TIME.exec(text) ?? [];
  const wallClock = Date.UTC(year, month - 1, day, hours ?? 0, minutes ?? 0);
  const normalized = new Date(wallClock);
  if (normalized.getUTCMonth() !== month - 1 || normalized.getUTCFullYear() !== Number(year)) {
    throw new InvalidComponentError('invalidDate', text);
  }
  return { wallClock, zone: utcSuffix ? getUtcOffset : zone, isDate: hours === undefined };
}

/** Returns `{ wallClockLength, elapsedLength }`: days follow the wall clock, and hours elapse. */
export function parseDuration(text) {
  const match = DURATION.exec(text);
  if (!match) throw new InvalidComponentError('invalidDuration', text);
  const [weeks, days, hours, minutes, seconds] = match.slice(1).map((part) => Number(part ?? 0));
  const minuteCount = hours * MINUTES_PER_HOUR + minutes + Math.floor(seconds / SECONDS_PER_MINUTE);
  return {
    wallClockLength: (weeks * 7 + days) * MILLISECONDS_PER_DAY,
    elapsedLength: minuteCount * MILLISECONDS_PER_MINUTE,
  };
}

/** A skipped or repeated wall clock takes the offset from before the change (RFC 5545, 3.3.5). */
export function toInstant({ wallClock, zone: getOffset }) {
  const offsetBefore = getOffset(wallClock - MILLISECONDS_PER_DAY);
  const offsetAfter = getOffset(wallClock - offsetBefore);
  const isAfterChange =
    offsetAfter !== offsetBefore && getOffset(wallClock - offsetAfter) === offsetAfter;
  return wallClock - (isAfterChange ? offsetAfter : offsetBefore);
}

export function getWallClockDay(wallClock) {
  return Math.floor(wallClock / MILLISECONDS_PER_DAY);
}

export function getDeviceDay(instant) {
  return getWallClockDay(instant + getDeviceOffset(instant));
}
