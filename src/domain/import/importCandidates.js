// A "candidate" is one shift's worth of a calendar event. It has the event's fields, with its own
// `key`, `start` and `end`, plus `groupKey`, `date`, `partIndex`, `partCount`, `guessedType`,
// `category` and `tag`.
import { addDays, listDates } from '../dates.js';
import { findTimingError, getLocalStartDate, getPayDate } from '../shifts/shiftTiming.js';
import {
  createLocalTimestamp,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_HOUR,
  toEpochMinute,
  toLocalTime,
  toLocalTimestamp,
} from '../times.js';
import { getEventCategory, guessShiftType, suggestsCancellation } from './eventTitles.js';
import { createImportTag } from './importTag.js';

/** `events` come from `parseCalendarEvents`. */
export function listImportCandidates(events) {
  const candidates = events.flatMap((event) => {
    const parts = event.isAllDay ? splitIntoDays(event) : splitIntoShifts(event);
    const guessedType = event.declaredType ?? guessShiftType(event);
    const category = getEventCategory(event, guessedType);
    return parts.map(({ start, end }, partIndex) => ({
      key: partIndex === 0 ? event.key : `${event.key}|part${partIndex + 1}`,
      groupKey: `${event.isAllDay ? 'allDay' : 'timed'}|${event.title.toLowerCase()}`,
      title: event.title,
      date: getPayDate({ start }),
      start,
      end,
      partIndex,
      partCount: parts.length,
      isAllDay: event.isAllDay,
      isCancelled:
        event.isCancelled || guessedType === 'Cancelled' || suggestsCancellation(event.title),
      declaredType: event.declaredType,
      guessedType,
      category,
    }));
  });
  return candidates.map((candidate) => ({ ...candidate, tag: createImportTag(candidate) }));
}

/** Equal for shifts and candidates with the same start and end, whatever their offsets. */
export function getTimesKey({ start, end }) {
  return `${toEpochMinute(start)}|${toEpochMinute(end)}`;
}

export function hasSameTiming(shift, candidate) {
  return candidate.isAllDay
    ? shift.start.startsWith(candidate.date)
    : getTimesKey(shift) === getTimesKey(candidate);
}

/** Returns the `{ eventKey, partIndex }` of the candidate that has the key `importKey`. */
export function parseImportKey(importKey) {
  const [eventKey, partNumber = 1] = importKey.split(/\|part(\d\d?)$/);
  return { eventKey, partIndex: partNumber - 1 };
}

function splitIntoDays({ start, end }) {
  const midnights = listDates({ startDate: start.slice(0, 10), endDate: end.slice(0, 10) }).map(
    (date) => createLocalTimestamp(date, '00:00'),
  );
  return midnights.slice(1).map((midnight, index) => ({ start: midnights[index], end: midnight }));
}

/** Returns consecutive `{ start, end }` of at most 24 wall-clock hours each. */
function splitIntoShifts({ start, end }) {
  if (!isTooLong({ start, end })) return [{ start, end }];
  const boundary = getLatestEnd(start);
  return [{ start, end: boundary }, ...splitIntoShifts({ start: boundary, end })];
}

function getLatestEnd(start) {
  let end = createLocalTimestamp(addDays(getLocalStartDate({ start }), 1), toLocalTime(start));
  // Where daylight saving skips that time of day, `end` has moved past the limit.
  while (isTooLong({ start, end })) {
    end = toLocalTimestamp(Date.parse(end) - MINUTES_PER_HOUR * MILLISECONDS_PER_MINUTE);
  }
  return end;
}

function isTooLong(timestamps) {
  return findTimingError(timestamps) === 'durationTooLong';
}
