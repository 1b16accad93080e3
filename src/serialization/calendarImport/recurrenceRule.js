import ICAL from 'ical.js';
import { MILLISECONDS_PER_DAY } from '../../domain/dates.js';
import { CalendarRefusalError, InvalidComponentError } from './calendarErrors.js';
import { parseCalendarTime, toInstant } from './calendarTimes.js';

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const MAX_MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
/** ical.js ignores a misspelled part and reads COUNT=0 as endless. Both would invent shifts. */
const SUPPORTED_PART =
  /^((FREQ|UNTIL|WKST|BY(SECOND|MINUTE|HOUR|DAY|MONTHDAY|YEARDAY|MONTH|SETPOS))=.+|(COUNT|INTERVAL)=0*[1-9]\d{0,14}|)$/;

/** Parses the RRULE `text`. Parts that it leaves open come from the calendar time `start`. */
export function parseRecurrenceRule(text, start) {
  const ruleText = text.toUpperCase();
  const { freq: frequency, interval, count, until, wkst, parts } = parseRuleParts(ruleText);
  const isTooFrequent = frequency === 'SECONDLY' || frequency === 'MINUTELY';
  const isImpossible = hasImpossibleMonthDay(parts);
  // COUNT does not bound a rule that never produces an occurrence.
  if (until === null && (isImpossible || (isTooFrequent && count === null))) {
    throw new CalendarRefusalError('unboundedRecurrence');
  }
  const isSupported =
    frequency !== null &&
    !isTooFrequent &&
    !isImpossible &&
    ruleText.split(';').every((part) => SUPPORTED_PART.test(part)) &&
    (frequency !== 'HOURLY' || Object.keys(parts).length === 0);
  if (!isSupported) throw new InvalidComponentError('invalidRecurrence', text);

  const startValue = new Date(start.wallClock);
  const allParts = { ...getImpliedDayParts(frequency, parts, startValue), ...parts };
  return {
    frequency,
    interval,
    count,
    startWallClock: start.wallClock,
    untilWallClock: getUntilWallClock(ruleText, start),
    weekStart: wkst - ICAL.Time.SUNDAY,
    months: allParts.BYMONTH && sortNumbers(allParts.BYMONTH),
    monthDays: allParts.BYMONTHDAY,
    yearDays: allParts.BYYEARDAY,
    weekdays: allParts.BYDAY?.map(parseWeekday),
    hours: sortNumbers(parts.BYHOUR ?? [startValue.getUTCHours()]),
    minutes: sortNumbers(parts.BYMINUTE ?? [startValue.getUTCMinutes()]),
    setPositions: parts.BYSETPOS,
  };
}

function parseRuleParts(ruleText) {
  try {
    return ICAL.Recur.fromString(ruleText);
  } catch {
    throw new InvalidComponentError('invalidRecurrence', ruleText);
  }
}

function hasImpossibleMonthDay({ BYMONTH: months, BYMONTHDAY: monthDays }) {
  if (!months || !monthDays) return false;
  return months.every((month) =>
    monthDays.every((monthDay) => Math.abs(monthDay) > MAX_MONTH_LENGTHS[month - 1]),
  );
}

function getImpliedDayParts(frequency, parts, startValue) {
  if (parts.BYDAY || parts.BYMONTHDAY || parts.BYYEARDAY) return {};
  const BYMONTHDAY = [startValue.getUTCDate()];
  return {
    WEEKLY: { BYDAY: [WEEKDAY_CODES[startValue.getUTCDay()]] },
    MONTHLY: { BYMONTHDAY },
    YEARLY: { BYMONTHDAY, BYMONTH: [startValue.getUTCMonth() + 1] },
  }[frequency];
}

/** Returns the inclusive end of the rule on the wall clock of `start`. */
function getUntilWallClock(ruleText, start) {
  const untilText = /UNTIL=([^;]*)/.exec(ruleText)?.[1];
  if (!untilText) return Infinity;
  const until = parseCalendarTime(untilText, start.zone);
  if (until.isDate) return until.wallClock + MILLISECONDS_PER_DAY - 1;
  if (start.isDate) return until.wallClock;
  const instant = toInstant(until);
  return instant + start.zone(instant);
}

/** "-1SU" is the last Sunday. `position` is 0 for every such weekday. */
function parseWeekday(code) {
  return { weekday: WEEKDAY_CODES.indexOf(code.slice(-2)), position: Number(code.slice(0, -2)) };
}

function sortNumbers(numbers) {
  return [...numbers].sort((first, second) => first - second);
}
