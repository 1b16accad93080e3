import { array, assert, constantFrom, nat, oneof, property, record, string } from 'fast-check';
import { buildSchedule } from '../../../test/builders.js';
import {
  buildCalendar,
  buildEvent,
  readRoster,
  ROSTER_NAMES,
  WINDOWS_TIME_ZONE,
} from '../../../test/calendarFiles.js';
import { IMPORT_RANGE, importCalendar } from '../../../test/importHelpers.js';
import { TIME_ZONES } from '../../../test/timeZones.js';
import { isInRange } from '../../domain/dates.js';
import { scheduleSchema } from '../../domain/scheduleSchema.js';
import { hasDeviceOffset } from '../../domain/times.js';
import { importStrings } from '../../i18n/importStrings.js';
import { parseCalendarEvents } from './parseCalendarEvents.js';

const OUTLOOK_CALENDAR = buildCalendar(
  WINDOWS_TIME_ZONE,
  buildEvent(
    'UID:1',
    'DTSTART;TZID=Central Standard Time:20270306T190000',
    'DURATION:PT12H',
    'RRULE:FREQ=WEEKLY;INTERVAL=1;BYDAY=SA,SU;COUNT=6',
  ),
  buildEvent('UID:1', 'RECURRENCE-ID:20270314T010000Z', 'DTSTART:20270316T010000Z'),
);
const FRAGMENTS = [
  '',
  '\n',
  '\n ',
  ':',
  ';',
  '=',
  ',',
  '"',
  '\\',
  '-',
  'Z',
  '999999999',
  '\uD83D',
  ';VALUE=DATE',
  ';VALUE=__proto__',
  ';TZID=constructor',
  ';BYSETPOS=9',
  '\nBEGIN:VEVENT\n',
  '\nEND:VEVENT\n',
  '\nUID:1\n',
  '\nRRULE:FREQ=SECONDLY\n',
  '\nRRULE:FREQ=MONTHLY;BYMONTHDAY=31;BYDAY=1MO\n',
  '\nRDATE:20270601\n',
];

const mutationArbitrary = oneof(
  record({ index: nat(), length: nat(12), text: oneof(constantFrom(...FRAGMENTS), string()) }),
  record({ digitIndex: nat(), digit: nat(9) }),
);

function applyMutation(source, { index, length, text, digitIndex, digit }) {
  if (text !== undefined) {
    const start = index % source.length;
    return source.slice(0, start) + text + source.slice(start + length);
  }
  const digits = [...source.matchAll(/\d/g)];
  return applyMutation(source, {
    index: digits[digitIndex % digits.length].index,
    length: 1,
    text: String(digit),
  });
}

/** Calls `checkText` with randomly damaged calendars, each in a random time zone. */
function assertForMutatedCalendars(runCount, checkText) {
  const sources = constantFrom(...ROSTER_NAMES.map(readRoster), OUTLOOK_CALENDAR);
  const mutationLists = array(mutationArbitrary, { minLength: 1, maxLength: 6 });
  assert(
    property(sources, mutationLists, constantFrom(...TIME_ZONES), (source, mutations, timeZone) => {
      setTimeZone(timeZone);
      checkText(mutations.reduce(applyMutation, source));
    }),
    { numRuns: runCount },
  );
}

test('events are in the range, have unique keys and device offsets, and end after they start', () => {
  assertForMutatedCalendars(1000, (text) => {
    const { events } = parseCalendarEvents(text, IMPORT_RANGE);
    const isValid = ({ start, end }) =>
      isInRange(start.slice(0, 10), IMPORT_RANGE) &&
      Date.parse(start) < Date.parse(end) &&
      [start, end].every(hasDeviceOffset);

    expect(events.filter((event) => !isValid(event))).toEqual([]);
    expect(new Set(events.map((event) => event.key)).size).toBe(events.length);
  });
});

test('every error has a specific cause with a message', () => {
  assertForMutatedCalendars(1000, (text) => {
    for (const { code, isRefusal, value } of parseCalendarEvents(text, IMPORT_RANGE).errors) {
      expect(code).not.toBe('unreadableFile');
      expect(
        isRefusal
          ? importStrings.refusals[code].message
          : importStrings.unreadableCauses[code](value),
      ).toMatch(/\w/);
    }
  });
});

test('importing gives a valid schedule, and importing again changes nothing', () => {
  assertForMutatedCalendars(500, (text) => {
    const schedule = importCalendar(buildSchedule(), text, { selectsAll: true, breakMin: 30 });

    expect(scheduleSchema.parse(schedule)).toEqual(schedule);
    expect(importCalendar(schedule, text, { selectsAll: true })).toEqual(schedule);
  });
});
