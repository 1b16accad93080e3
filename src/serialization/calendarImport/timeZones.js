import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { DAYS_PER_WEEK } from '../../domain/dates.js';
import { getOffsetMinutes, MILLISECONDS_PER_MINUTE } from '../../domain/times.js';
import { getPropertyText, listProperties } from './calendarComponents.js';
import { catchInvalidComponent, InvalidComponentError } from './calendarErrors.js';
import { MILLISECONDS_PER_DAY, parseCalendarTime, toInstant } from './calendarTimes.js';
import { expandRecurrence } from './expandRecurrence.js';
import { parseRecurrenceRule } from './recurrenceRule.js';

const MILLISECONDS_PER_WEEK = DAYS_PER_WEEK * MILLISECONDS_PER_DAY;
/** The longest time between two onsets of a yearly observance. */
const MAX_ONSET_INTERVAL = 54 * MILLISECONDS_PER_WEEK;
const STEPS_PER_INTL_LOOKUP = 20;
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
  const zones = new Map();

  function findZone(timeZoneId) {
    const definedZone = definedZones.get(timeZoneId);
    if (definedZone && !timeZoneId.includes('/')) return definedZone;
    return findIanaZone(timeZoneId, consumeSteps) ?? definedZone;
  }

  return function getZone(timeZoneId) {
    if (!zones.has(timeZoneId)) zones.set(timeZoneId, findZone(timeZoneId));
    const zone = zones.get(timeZoneId);
    if (!zone) throw new InvalidComponentError('unknownTimeZone', timeZoneId);
    return zone;
  };
}

function findIanaZone(timeZoneId, consumeSteps) {
  // `getTimezoneOffset` of date-fns-tz takes a wall clock, and depends on the device's own zone.
  const getOffset = (instant) => parseUtcOffset(formatInTimeZone(instant, timeZoneId, 'xx'));
  try {
    getOffset(Date.UTC(2000, 0));
  } catch {
    return undefined;
  }
  return cacheByWeek((instant) => {
    consumeSteps(STEPS_PER_INTL_LOOKUP);
    return getOffset(instant);
  });
}

function createDefinedZone(component, consumeSteps) {
  const observances = component.observances.map(readObservance);
  if (observances.length === 0 || !component.isComplete) {
    throw new InvalidComponentError('incomplete');
  }
  const [{ offsetBefore: initialOffset }] = observances.sort(
    (first, second) => first.onsets[0] - second.onsets[0],
  );

  return cacheByWeek((instant) => {
    let latest = { onset: -Infinity, offset: initialOffset };
    for (const observance of observances) {
      const onset = findLastOnset(observance, instant, consumeSteps);
      if (onset > latest.onset) latest = { onset, offset: observance.offset };
    }
    return latest.offset;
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

/** Returns the observance's last onset at or before `instant`, or -Infinity. */
function findLastOnset({ onsets, rule, offsetBefore }, instant, consumeSteps) {
  consumeSteps(onsets.length);
  const pastOnsets = onsets.filter((onset) => onset <= instant);
  if (rule) {
    const end = Math.min(instant + offsetBefore, rule.untilWallClock);
    const wallClocks = expandRecurrence(
      rule,
      { start: end - MAX_ONSET_INTERVAL, end },
      consumeSteps,
    );
    if (wallClocks.length > 0) pastOnsets.push(wallClocks.at(-1) - offsetBefore);
  }
  return pastOnsets.reduce((latest, onset) => Math.max(latest, onset), -Infinity);
}

function parseUtcOffset(text) {
  const match = UTC_OFFSET.exec(text);
  if (!match) throw new InvalidComponentError('unknownTimeZone', text);
  return getOffsetMinutes(`${match[1]}:${match[2]}`) * MILLISECONDS_PER_MINUTE;
}

/** A lookup is slow, so a week that starts and ends with one offset needs no further lookup. */
function cacheByWeek(getOffset) {
  const offsets = new Map();
  function getCachedOffset(instant) {
    if (!offsets.has(instant)) offsets.set(instant, getOffset(instant));
    return offsets.get(instant);
  }

  return (instant) => {
    const weekStart = Math.floor(instant / MILLISECONDS_PER_WEEK) * MILLISECONDS_PER_WEEK;
    const offset = getCachedOffset(weekStart);
    const isConstant = offset === getCachedOffset(weekStart + MILLISECONDS_PER_WEEK);
    return isConstant ? offset : getCachedOffset(instant);
  };
}
