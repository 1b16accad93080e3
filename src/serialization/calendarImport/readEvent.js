import { MILLISECONDS_PER_DAY } from '../../domain/dates.js';
import { SHIFT_TYPES } from '../../domain/shifts/shiftTypes.js';
import { getPropertyText, listProperties } from './calendarComponents.js';
import { InvalidComponentError } from './calendarErrors.js';
import { getDeviceOffset, parseCalendarTime, parseDuration, toInstant } from './calendarTimes.js';
import { parseRecurrenceRule } from './recurrenceRule.js';

const ONE_DAY = { wallClockLength: MILLISECONDS_PER_DAY, elapsedLength: 0 };

/**
 * Returns the definition of a VEVENT. For one with a RECURRENCE-ID, `series` is the definition of
 * its recurring event, if any, which supplies the properties that it omits.
 */
export function readEvent(component, getZone, series) {
  if (!component.isComplete) throw new InvalidComponentError('incomplete');
  const recurrenceId = readRecurrenceId(component, getZone, series);
  if (recurrenceId?.includesFuture || component.lines.has('EXRULE')) {
    throw new InvalidComponentError('invalidRecurrence');
  }
  const [start = recurrenceId] = readTimes(component, 'DTSTART', getZone);
  if (!start) throw new InvalidComponentError('missingStart');
  const typeText = getPropertyText(component, 'X-TWELVES-TYPE');

  return {
    title: readTitle(component) || (series?.title ?? ''),
    declaredType: SHIFT_TYPES.includes(typeText) ? typeText : null,
    isCancelled:
      /^CANCELL?ED$/i.test(getPropertyText(component, 'STATUS')) || Boolean(series?.isCancelled),
    start,
    recurrenceId,
    rules: listProperties(component, 'RRULE')
      .filter(({ values }) => values[0] !== '')
      .map(({ values }) => parseRecurrenceRule(values[0], start)),
    duration: readDuration(component, start, getZone) ?? getImpliedDuration(start, series),
    addedTimes: readTimes(component, 'RDATE', getZone, start.zone),
    excludedTimes: readTimes(component, 'EXDATE', getZone, start.zone),
  };
}

function readTitle(component) {
  return getPropertyText(component, 'SUMMARY').replace(/\s+/g, ' ');
}

/** Returns the calendar time of the occurrence that `component` replaces, or undefined. */
export function readRecurrenceId(component, getZone, series) {
  const [property] = listProperties(component, 'RECURRENCE-ID');
  if (!property) return undefined;
  const [time] = readTimes(component, 'RECURRENCE-ID', getZone, series?.start.zone);
  return { ...time, includesFuture: property.parameters.range !== undefined };
}

function readTimes(component, name, getZone, floatingZone = getDeviceOffset) {
  return listProperties(component, name).flatMap(({ parameters, values }) =>
    values.map((text) => {
      const time = parseCalendarTime(text, null);
      time.zone ??= parameters.tzid && !time.isDate ? getZone(parameters.tzid) : floatingZone;
      return time;
    }),
  );
}

function readDuration(component, start, getZone) {
  const [end] = readTimes(component, 'DTEND', getZone, start.zone);
  if (!end) {
    const durationText = getPropertyText(component, 'DURATION');
    return durationText ? parseDuration(durationText) : undefined;
  }
  if (end.isDate !== start.isDate) {
    throw new InvalidComponentError(start.isDate ? 'missingStart' : 'missingEnd');
  }
  if (start.isDate && end.wallClock === start.wallClock) return ONE_DAY;
  // A recurring 19:00–07:00 night also ends at 07:00 when daylight saving changes during it.
  return end.zone === start.zone
    ? { wallClockLength: end.wallClock - start.wallClock, elapsedLength: 0 }
    : { wallClockLength: 0, elapsedLength: toInstant(end) - toInstant(start) };
}

function getImpliedDuration(start, series) {
  if (series?.start.isDate === start.isDate) return series.duration;
  if (start.isDate) return ONE_DAY;
  throw new InvalidComponentError('missingEnd');
}
