import { fromEpochDay, isInRange } from '../../domain/dates.js';
import { getPropertyTextOrEmpty } from './calendarComponents.js';
import { catchInvalidComponent } from './calendarErrors.js';
import { getDeviceDay, getUtcOffset, getWallClockDay, parseCalendarTime } from './calendarTimes.js';
import { isRecurring, listOccurrences, listOverrideOccurrences } from './eventOccurrences.js';
import { readEvent, readRecurrenceId } from './readEvent.js';

/**
 * Returns the occurrences of one UID, each with its `key`. Appends its unreadable components to
 * `context.errors`, and the start days of the others to `context.startDays`.
 */
export function readSeries({ uid, masters, overrides }, context) {
  const isUidReused =
    masters.length > 1 &&
    new Set(masters.map((master) => getPropertyTextOrEmpty(master, 'DTSTART'))).size > 1;
  let seriesDefinition;

  function readOccurrences(component, series, expandDefinition) {
    return catchInvalidComponent(
      () => {
        const definition = readEvent(component, context.getZone, series);
        const needsDate = uid === null || isUidReused || isRecurring(definition);
        const occurrences = expandDefinition(definition);
        if (occurrences.length === 0) context.startDays.push(estimateDay(definition.start));
        return occurrences.map((occurrence) => ({
          ...occurrence,
          key: needsDate ? `${uid ?? definition.title}|${fromEpochDay(occurrence.day)}` : uid,
        }));
      },
      (error) => {
        reportError(error, { uid, component }, context);
        return [];
      },
    );
  }

  const masterOccurrences = masters.flatMap((component) =>
    readOccurrences(component, undefined, (definition) => {
      seriesDefinition ??= definition;
      return listOccurrences(
        definition,
        listRecurrenceIds(overrides, definition, context),
        context,
      );
    }),
  );
  const overrideOccurrences = overrides.flatMap((component) =>
    readOccurrences(component, seriesDefinition, (definition) =>
      listOverrideOccurrences(definition, seriesDefinition, context),
    ),
  );
  return masterOccurrences.concat(overrideOccurrences);
}

/** Skips an invalid RECURRENCE-ID, which is reported when its override is read. */
function listRecurrenceIds(overrides, definition, { getZone, consumeSteps }) {
  consumeSteps(overrides.length);
  return overrides.flatMap((component) =>
    catchInvalidComponent(
      () => [readRecurrenceId(component, getZone, definition)],
      () => [],
    ),
  );
}

/** An event that is known to start outside the range is not reported. */
function reportError({ code, value }, { uid, component }, context) {
  const date = catchInvalidComponent(
    () =>
      fromEpochDay(estimateDay(parseCalendarTime(getPropertyTextOrEmpty(component, 'DTSTART')))),
    () => null,
  );
  const canRecur = component.lines.has('RRULE') || component.lines.has('RDATE');
  if (date !== null && !canRecur && !isInRange(date, context.range)) return;
  context.consumeOccurrences(1);
  const title = getPropertyTextOrEmpty(component, 'SUMMARY');
  context.errors.push({ code, isRefusal: false, uid, title, date, value });
}

/** Returns the epoch day of a calendar time without a zone lookup: a zoned time keeps its own. */
function estimateDay({ wallClock, zone }) {
  return zone === getUtcOffset ? getDeviceDay(wallClock) : getWallClockDay(wallClock);
}
