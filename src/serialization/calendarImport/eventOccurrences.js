// An occurrence is `{ definition, day, startInstant, endInstant }`. `day` is the epoch day that
// identifies it within its series, on the series' own wall clock.
import { MILLISECONDS_PER_DAY } from '../../domain/dates.js';
import { InvalidComponentError } from './calendarErrors.js';
import { MAX_EVENT_DAYS } from './calendarLimits.js';
import { getWallClockDay, toInstant } from './calendarTimes.js';
import { expandRecurrence } from './expandRecurrence.js';

export function isRecurring({ rules, addedTimes, recurrenceId }) {
  return rules.length > 0 || addedTimes.length > 0 || recurrenceId !== undefined;
}

/**
 * Returns the occurrences of `definition` that start within `context.bounds`, the instants
 * `[start, end)`, except those that the calendar times `recurrenceIds` replace.
 */
export function listOccurrences(definition, recurrenceIds, context) {
  const { bounds, consumeSteps } = context;
  const { start, rules, addedTimes, excludedTimes } = definition;
  if (!isRecurring(definition)) return createOccurrences(definition, [start.wallClock], context);

  const window = {
    start: bounds.start - MILLISECONDS_PER_DAY,
    end: bounds.end + MILLISECONDS_PER_DAY,
  };
  const wallClocks = new Set([
    start.wallClock,
    ...addedTimes.map((time) => toSeriesWallClock(time, start)),
    ...rules.flatMap((rule) => expandRecurrence(rule, window, consumeSteps)),
  ]);
  const isExcluded = createExclusionTest([...excludedTimes, ...recurrenceIds], start);
  const included = [...wallClocks].filter((wallClock) => !isExcluded(wallClock));
  return createOccurrences(definition, included, context);
}

/** An override keeps the `day` of the occurrence that it replaces in the definition `series`. */
export function listOverrideOccurrences(definition, series, context) {
  const { recurrenceId, start } = definition;
  const day = getWallClockDay(toSeriesWallClock(recurrenceId, series?.start ?? recurrenceId));
  const occurrences = createOccurrences(definition, [start.wallClock], context);
  return occurrences.map((occurrence) => ({ ...occurrence, day }));
}

/** Converts `time` to the wall clock of `seriesStart`. A date takes that start's time of day. */
function toSeriesWallClock(time, seriesStart) {
  if (time.isDate || seriesStart.isDate) {
    const dayCount = getWallClockDay(time.wallClock) - getWallClockDay(seriesStart.wallClock);
    return seriesStart.wallClock + dayCount * MILLISECONDS_PER_DAY;
  }
  if (time.zone === seriesStart.zone) return time.wallClock;
  const instant = toInstant(time);
  return instant + seriesStart.zone(instant);
}

function createExclusionTest(times, seriesStart) {
  const wallClocks = new Set(times.map((time) => toSeriesWallClock(time, seriesStart)));
  const cutoff = times
    .filter((time) => time.includesFuture)
    .reduce((earliest, time) => Math.min(earliest, toSeriesWallClock(time, seriesStart)), Infinity);
  return (wallClock) => wallClocks.has(wallClock) || wallClock >= cutoff;
}

function createOccurrences(definition, wallClocks, { bounds, consumeOccurrences }) {
  const { zone } = definition.start;
  const { wallClockLength, elapsedLength } = definition.duration;
  const dayCount = Math.ceil((wallClockLength + elapsedLength) / MILLISECONDS_PER_DAY);
  const isWithin = (value, margin) => value >= bounds.start - margin && value < bounds.end + margin;
  const occurrences = [];

  for (const wallClock of wallClocks) {
    // The first test saves the zone lookup for events far outside the range.
    if (!isWithin(wallClock, MILLISECONDS_PER_DAY)) continue;
    const startInstant = toInstant({ wallClock, zone });
    if (!isWithin(startInstant, 0)) continue;
    if (dayCount > MAX_EVENT_DAYS) throw new InvalidComponentError('tooLong');
    const endInstant = toInstant({ wallClock: wallClock + wallClockLength, zone }) + elapsedLength;
    if (endInstant <= startInstant) throw new InvalidComponentError('endNotAfterStart');
    consumeOccurrences(dayCount);
    occurrences.push({ definition, day: getWallClockDay(wallClock), startInstant, endInstant });
  }
  return occurrences;
}
