import { fromEpochDay, toEpochDay, MILLISECONDS_PER_DAY } from '../../domain/dates.js';
import { groupBy } from '../../domain/records.js';
import { toLocalTimestamp } from '../../domain/times.js';
import { getPropertyTextOrEmpty, readComponents } from './calendarComponents.js';
import { CalendarRefusalError } from './calendarErrors.js';
import {
  createQuota,
  MAX_FILE_BYTES,
  MAX_OCCURRENCE_COUNT,
  MAX_RECURRENCE_STEPS,
} from './calendarLimits.js';
import { getDeviceDay, getDeviceOffset, toInstant } from './calendarTimes.js';
import { groupIntoSeries } from './eventSeries.js';
import { readSeries } from './readSeries.js';
import { createZoneResolver } from './timeZones.js';

/**
 * Reads the events of `icsText` that start in the range, in device time. It returns:
 * - `events`, by start: `{ key, title, start, end, isAllDay, isCancelled, declaredType }`. `key` is
 *   unique in the file. An all-day event runs from midnight to midnight.
 * - `errors`: `{ code, isRefusal: false, uid, title, date, value }` for each unreadable event, or
 *   one `{ code, isRefusal: true }`, with no events, for a refused file.
 * - `fileRange`: the first and last known start dates, also outside the range, or null.
 */
export function parseCalendarEvents(icsText, { startDate, endDate }) {
  try {
    return readCalendar(icsText, { startDate, endDate });
  } catch (error) {
    const code = error instanceof CalendarRefusalError ? error.code : 'unreadableFile';
    return { events: [], errors: [{ code, isRefusal: true }], fileRange: null };
  }
}

function readCalendar(icsText, range) {
  if (new TextEncoder().encode(icsText).length > MAX_FILE_BYTES) {
    throw new CalendarRefusalError('fileTooLarge');
  }
  if (icsText.trim() === '') throw new CalendarRefusalError('emptyFile');
  const { calendar, events: components, timeZones } = readComponents(icsText);
  const consumeSteps = createQuota(MAX_RECURRENCE_STEPS, 'unboundedRecurrence');
  const context = {
    range,
    bounds: {
      start: getDeviceMidnight(toEpochDay(range.startDate)),
      end: getDeviceMidnight(toEpochDay(range.endDate) + 1),
    },
    getZone: createZoneResolver(timeZones, consumeSteps),
    consumeSteps,
    consumeOccurrences: createQuota(MAX_OCCURRENCE_COUNT, 'tooManyEvents'),
    errors: [],
    startDays: [],
  };
  const occurrences = groupIntoSeries(components).flatMap((series) => readSeries(series, context));
  const isCancellation = getPropertyTextOrEmpty(calendar, 'METHOD').toUpperCase() === 'CANCEL';

  return {
    events: makeKeysUnique(occurrences)
      .sort((first, second) => first.startInstant - second.startInstant)
      .map((occurrence) => createEvent(occurrence, isCancellation)),
    errors: context.errors,
    fileRange: getEnclosingRange([
      ...context.startDays,
      ...occurrences.map(({ startInstant }) => getDeviceDay(startInstant)),
    ]),
  };
}

/** Drops exact repeats, and adds the times to the keys that different occurrences share. */
function makeKeysUnique(occurrences) {
  return [...groupBy(occurrences, ({ key }) => key).values()].flatMap((group) => {
    if (group.length === 1) return group;
    const distinct = groupBy(
      group,
      (item) => `${item.key}|${item.startInstant}|${item.endInstant}`,
    );
    if (distinct.size === 1) return group.slice(-1);
    return Array.from(distinct, ([key, repeats]) => ({ ...repeats.at(-1), key }));
  });
}

function createEvent({ key, definition, startInstant, endInstant }, isCancellation) {
  return {
    key,
    title: definition.title,
    start: toLocalTimestamp(startInstant),
    end: toLocalTimestamp(endInstant),
    isAllDay: definition.start.isDate,
    isCancelled: definition.isCancelled || isCancellation,
    declaredType: definition.declaredType,
  };
}

function getDeviceMidnight(epochDay) {
  return toInstant({ wallClock: epochDay * MILLISECONDS_PER_DAY, zone: getDeviceOffset });
}

function getEnclosingRange(epochDays) {
  if (epochDays.length === 0) return null;
  return {
    startDate: fromEpochDay(epochDays.reduce((first, day) => Math.min(first, day))),
    endDate: fromEpochDay(epochDays.reduce((last, day) => Math.max(last, day))),
  };
}
