import { DAYS_PER_WEEK, MILLISECONDS_PER_DAY } from '../../domain/dates.js';
import { getOffsetMinutes, MILLISECONDS_PER_MINUTE } from '../../domain/times.js';
import { getPropertyText, listProperties } from './calendarComponents.js';
import { catchInvalidComponent, InvalidComponentError } from './calendarErrors.js';
import { parseCalendarTime, toInstant } from './calendarTimes.js';
import { expandRecurrence } from './expandRecurrence.js';
import { parseRecurrenceRule } from './recurrenceRule.js';

const MILLISECONDS_PER_WEEK = DAYS_PER_WEEK * MILLISECONDS_PER_DAY;
/** The longest time between two onsets of a yearly observance. */
const MAX_ONSET_INTERVAL = 54 * MILLISECONDS_PER_WEEK;
const STEPS_PER_LOOKUP = 20;
const WALL_CLOCK_FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};
const UTC_OFFSET = /^([+-][01]\d):?([0-5]\d)(\d\d)?$/;

/**
 * Returns `getZone(timeZoneId)`. For an "Area/City" name the device's zone data comes first, as a
 * file's VTIMEZONE can be outdated. For other names, such as "EST", the file's comes first.
 */
export function createZoneResolver(timeZoneComponents, consumeSteps) {
  const definedZones = new Map(
    timeZoneComponents.flatMap((component) =>
      catchInvalidComponent(
        () => [[getPropertyText(component, 'TZID'), createDefinedZone(component, consumeSteps)]],
        () => [],
      ),
    ),
  );

  const findZone = memoizeByValue((timeZoneId) => {
    const definedZone = definedZones.get(timeZoneId);
    if (definedZone && !timeZoneId.includes('/')) return definedZone;
    return findIanaZone(timeZoneId, consumeSteps) ?? definedZone;
  });

  return function getZone(timeZoneId) {
    const zone = findZone(timeZoneId);
    if (!zone) throw new InvalidComponentError('unknownTimeZone', timeZoneId);
    return zone;
  };
}

function findIanaZone(timeZoneId, consumeSteps) {
  if (UTC_OFFSET.test(timeZoneId)) return () => parseUtcOffset(timeZoneId);
  let format;
  try {
    format = new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FIELDS, timeZone: timeZoneId });
  } catch {
    return undefined;
  }
  return cacheByWeek((instant) => {
    consumeSteps(STEPS_PER_LOOKUP);
    return getFormatOffset(format, instant);
  });
}

/** Returns the UTC offset of the zone of `format` at `instant`, in milliseconds. */
function getFormatOffset(format, instant) {
  const { year, month, day, hour, minute } = Object.fromEntries(
    format.formatToParts(instant).map(({ type, value }) => [type, Number(value)]),
  );
  // Without `hourCycle`, which not every engine supports, midnight can be hour 24.
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClock - Math.floor(instant / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE;
}

function createDefinedZone(component, consumeSteps) {
  const observances = component.observances.map(readObservance);
  if (observances.length === 0 || !component.isComplete) {
    throw new InvalidComponentError('incomplete');
  }
  const [{ offsetBefore: initialOffset }] = observances.sort(
    (first, second) => first.onsets[0] - second.onsets[0],
  );

  const listTransitions = memoizeByValue((windowEnd) =>
    observances
      .flatMap((observance) => listObservanceTransitions(observance, windowEnd, consumeSteps))
      .sort((first, second) => first.onset - second.onset),
  );

  return cacheByWeek((instant) => {
    const transitions = listTransitions(
      Math.ceil(instant / MAX_ONSET_INTERVAL) * MAX_ONSET_INTERVAL,
    );
    return transitions.findLast(({ onset }) => onset <= instant)?.offset ?? initialOffset;
  });
}

function readObservance(component) {
  const offsetBefore = parseUtcOffset(getPropertyText(component, 'TZOFFSETFROM'));
  const parseOnset = (text) => parseCalendarTime(text, () => offsetBefore);
  const start = parseOnset(getPropertyText(component, 'DTSTART'));
  const addedTexts = listProperties(component, 'RDATE').flatMap(({ values }) => values);
  const ruleText = getPropertyText(component, 'RRULE');
  return {
    offsetBefore,
    offset: parseUtcOffset(getPropertyText(component, 'TZOFFSETTO')),
    onsets: [start, ...addedTexts.map(parseOnset)].map(toInstant),
    rule: ruleText ? parseRecurrenceRule(ruleText, start) : null,
  };
}

/**
 * Returns `{ onset, offset }` for the listed onsets, and the rule's last two years to `windowEnd`.
 */
function listObservanceTransitions(
  { onsets, rule, offset, offsetBefore },
  windowEnd,
  consumeSteps,
) {
  consumeSteps(onsets.length * STEPS_PER_LOOKUP);
  const end = Math.min(windowEnd + offsetBefore, rule?.untilWallClock ?? Infinity);
  const window = { start: end - 2 * MAX_ONSET_INTERVAL, end };
  const wallClocks = rule ? expandRecurrence(rule, window, consumeSteps) : [];
  const ruleOnsets = wallClocks.map((wallClock) => wallClock - offsetBefore);
  return [...onsets, ...ruleOnsets].map((onset) => ({ onset, offset }));
}

function parseUtcOffset(text) {
  const match = UTC_OFFSET.exec(text);
  if (!match) throw new InvalidComponentError('unknownTimeZone', text);
  return getOffsetMinutes(`${match[1]}:${match[2]}`) * MILLISECONDS_PER_MINUTE;
}

/** A lookup is slow, so a week that starts and ends with one offset needs no further lookup. */
function cacheByWeek(getOffset) {
  const getCachedOffset = memoizeByValue(getOffset);
  return (instant) => {
    const weekStart = Math.floor(instant / MILLISECONDS_PER_WEEK) * MILLISECONDS_PER_WEEK;
    const offset = getCachedOffset(weekStart);
    const isConstant = offset === getCachedOffset(weekStart + MILLISECONDS_PER_WEEK);
    return isConstant ? offset : getCachedOffset(instant);
  };
}

function memoizeByValue(compute) {
  const results = new Map();
  return function getCachedResult(value) {
    if (!results.has(value)) results.set(value, compute(value));
    return results.get(value);
  };
}
