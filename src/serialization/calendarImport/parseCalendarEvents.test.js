import {
  buildCalendar,
  buildEvent,
  buildLargeCalendar,
  buildShiftEvent,
  readRoster,
  WINDOWS_TIME_ZONE,
} from '../../../test/calendarFiles.js';
import { TIME_ZONES } from '../../../test/timeZones.js';
import { hasDeviceOffset } from '../../domain/times.js';
import { MAX_FILE_BYTES } from './calendarLimits.js';
import { parseCalendarEvents } from './parseCalendarEvents.js';

const YEAR_RANGE = { startDate: '2027-01-01', endDate: '2027-12-31' };
const VALID_EVENT = buildShiftEvent('valid', '2027-02-01');

const parseText = (text) => parseCalendarEvents(text, YEAR_RANGE);
const parseComponents = (...components) => parseText(buildCalendar(...components));
const listStarts = ({ events }) => events.map((event) => event.start.slice(5, 16));
const listUtcStarts = ({ events }) =>
  events.map((event) => new Date(event.start).toISOString().slice(5, 16));

describe('sample rosters', () => {
  const summarizeRoster = (fileName) =>
    parseText(readRoster(fileName)).events.map(({ key, start, end }) => [key, start, end]);

  test('UTC times become device times, in order', () => {
    expect(summarizeRoster('utc-feed.ics')).toEqual([
      ['1001@example.test', '2027-02-01T19:00:00-05:00', '2027-02-02T07:30:00-05:00'],
      ['1002@example.test', '2027-02-04T07:00:00-05:00', '2027-02-04T19:30:00-05:00'],
      ['1003@example.test', '2027-02-06T07:00:00-05:00', '2027-02-06T19:30:00-05:00'],
    ]);
  });

  test('an IANA zone needs no VTIMEZONE', () => {
    expect(summarizeRoster('zoned-feed.ics')).toEqual([
      ['2001@example.test', '2027-03-13T20:00:00-05:00', '2027-03-14T08:00:00-04:00'],
      ['2002@example.test', '2027-03-15T00:00:00-04:00', '2027-03-18T00:00:00-04:00'],
      ['2003@example.test|2027-03-22', '2027-03-22T08:00:00-04:00', '2027-03-22T16:00:00-04:00'],
      ['2003@example.test|2027-04-05', '2027-04-05T08:00:00-04:00', '2027-04-05T16:00:00-04:00'],
    ]);
  });

  test('events without a UID are keyed by title and date', () => {
    expect(summarizeRoster('floating-feed.ics').map(([key]) => key)).toEqual([
      'Mid|2027-04-05',
      'N|2027-04-07',
      'Weekend call|2027-04-09',
    ]);
  });

  test.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['LF line ends', (text) => text.replace(/\r\n/g, '\n')],
    ['blank lines', (text) => text.replace(/\n/g, '\n\r\n')],
    ['NUL padding', (text) => text.replace('Clinic', 'Clinic\0')],
    ['lowercase names', (text) => text.replace(/^[A-Z]+/gm, (name) => name.toLowerCase())],
    ['a stray line', (text) => text.replace('DURATION', 'stray text\r\nDURATION')],
  ])('the result is the same with %s', (_, rewriteText) => {
    const text = readRoster('zoned-feed.ics');
    expect(parseText(rewriteText(text))).toEqual(parseText(text));
  });
});

describe.each(TIME_ZONES)('on a device in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('a floating time keeps its wall clock', () => {
    expect(listStarts(parseText(readRoster('floating-feed.ics')))[0]).toBe('04-05T09:45');
  });

  test('timestamps have the offset of the device', () => {
    const { events } = parseText(readRoster('zoned-feed.ics'));
    const timestamps = events.flatMap(({ start, end }) => [start, end]);
    expect(timestamps.filter(hasDeviceOffset)).toHaveLength(8);
  });

  test.each(['America/Chicago', 'Central Standard Time'])(
    'times around the changes of %s follow RFC 5545',
    (timeZoneId) => {
      const events = [
        '0314T013000',
        '0314T023000',
        '0314T034500',
        '1107T013000',
        '1107T020000',
      ].map((time) =>
        buildEvent(`UID:${time}`, `DTSTART;TZID="${timeZoneId}":2027${time}`, 'DURATION:PT1H'),
      );
      expect(listUtcStarts(parseComponents(WINDOWS_TIME_ZONE, ...events))).toEqual([
        '03-14T07:30',
        '03-14T08:30',
        '03-14T08:45',
        '11-07T06:30',
        '11-07T08:00',
      ]);
    },
  );

  test('the range includes its first and last minute', () => {
    const events = ['0404T235900', '0405T000000', '0405T235900', '0406T000000'].map((time) =>
      buildEvent(`UID:${time}`, `DTSTART:2027${time}`, 'DURATION:PT1H'),
    );
    const range = { startDate: '2027-04-05', endDate: '2027-04-05' };
    expect(listStarts(parseCalendarEvents(buildCalendar(...events), range))).toEqual([
      '04-05T00:00',
      '04-05T23:59',
    ]);
  });
});

describe('recurring events', () => {
  const buildSeries = (...lines) =>
    buildShiftEvent('series', '2027-03-06', { startTime: '19:00', endTime: '07:00', lines });
  const WEEKLY_SERIES = buildSeries('RRULE:FREQ=WEEKLY;COUNT=3');

  test('a night keeps its end time when daylight saving starts', () => {
    expect(parseComponents(WEEKLY_SERIES).events[1].end).toBe('2027-03-14T07:00:00-04:00');
  });

  test('a moved occurrence keeps the key of its original date', () => {
    const override = buildShiftEvent('series', '2027-03-15', {
      lines: ['RECURRENCE-ID:20270314T000000Z'],
    });
    const calendar = parseComponents(override, WEEKLY_SERIES);

    expect(listStarts(calendar)).toEqual(['03-06T19:00', '03-15T07:00', '03-20T19:00']);
    expect(calendar.events[1].key).toBe('series|2027-03-13');
  });

  test('a cancelled occurrence takes its title and times from the series', () => {
    const override = buildEvent('UID:series', 'RECURRENCE-ID:20270320T190000', 'STATUS:CANCELLED');
    expect(parseComponents(WEEKLY_SERIES, override).events[2]).toMatchObject({
      title: 'ICU',
      end: '2027-03-21T07:00:00-04:00',
      isCancelled: true,
    });
  });

  test('a change to all later occurrences is reported, and their outdated times are left out', () => {
    const override = buildShiftEvent('series', '2027-03-13', {
      lines: ['RECURRENCE-ID;RANGE=THISANDFUTURE:20270313T190000'],
    });
    const calendar = parseComponents(WEEKLY_SERIES, override);

    expect(listStarts(calendar)).toEqual(['03-06T19:00']);
    expect(calendar.errors).toMatchObject([{ code: 'invalidRecurrence' }]);
  });

  test.each([
    [['RRULE:FREQ=WEEKLY;UNTIL=20270314T000000Z']],
    [['RRULE:FREQ=WEEKLY;UNTIL=20270313']],
    [['RRULE:FREQ=WEEKLY;COUNT=3', 'EXDATE;VALUE=DATE:20270320']],
    [['RRULE:FREQ=WEEKLY;COUNT=4', 'EXDATE:20270320T230000Z,20270327T230000Z']],
    [['RDATE:20270313T190000']],
  ])('%j gives March 6 and 13', (lines) => {
    expect(listStarts(parseComponents(buildSeries(...lines)))).toEqual([
      '03-06T19:00',
      '03-13T19:00',
    ]);
  });

  test('an endless rule from long ago fills only the range', () => {
    const event = buildShiftEvent('daily', '1950-01-01', { lines: ['RRULE:FREQ=DAILY'] });
    expect(parseComponents(event).events).toHaveLength(365);
  });

  test('February 29 does not recur in a common year', () => {
    const event = buildShiftEvent('leap', '2024-02-29', { lines: ['RRULE:FREQ=YEARLY'] });
    expect(parseComponents(event)).toMatchObject({ events: [], errors: [] });
  });
});

describe('duplicate UIDs', () => {
  test('an exact repeat is one event', () => {
    expect(parseComponents(VALID_EVENT, VALID_EVENT).events).toMatchObject([{ key: 'valid' }]);
  });

  test('the highest SEQUENCE wins', () => {
    const revision = buildShiftEvent('valid', '2027-02-03', { lines: ['SEQUENCE:2'] });
    expect(listStarts(parseComponents(revision, VALID_EVENT))).toEqual(['02-03T07:00']);
  });

  test('different events of one SEQUENCE get distinct keys', () => {
    const { events } = parseComponents(
      VALID_EVENT,
      buildShiftEvent('valid', '2027-02-01', { startTime: '20:00', endTime: '23:00' }),
      buildShiftEvent('valid', '2027-02-02'),
    );
    expect(new Set(events.map((event) => event.key)).size).toBe(3);
  });
});

test('the properties of an alarm are not those of its event', () => {
  const alarm = ['BEGIN:VALARM', 'SUMMARY:Alert', 'DURATION:PT5M', 'END:VALARM'];
  const event = buildEvent(...alarm, 'SUMMARY:ICU', 'DTSTART:20270201T070000', 'DURATION:PT8H');
  expect(parseComponents(event).events).toMatchObject([
    { title: 'ICU', end: '2027-02-01T15:00:00-05:00' },
  ]);
});

test('METHOD:CANCEL cancels the events', () => {
  expect(parseComponents('METHOD:CANCEL', VALID_EVENT).events).toMatchObject([
    { isCancelled: true },
  ]);
});

test.each([
  ['OT', 'OT'],
  ['Double', null],
])('X-TWELVES-TYPE:%s declares the type %s', (value, declaredType) => {
  const event = buildShiftEvent('typed', '2027-02-01', { lines: [`X-TWELVES-TYPE:${value}`] });
  expect(parseComponents(event).events).toMatchObject([{ declaredType }]);
});

test('fileRange includes events outside the range', () => {
  expect(parseComponents(VALID_EVENT, buildShiftEvent('old', '2025-05-05')).fileRange).toEqual({
    startDate: '2025-05-05',
    endDate: '2027-02-01',
  });
});

describe('unreadable events', () => {
  const START = 'DTSTART:20270210T070000';

  test.each([
    ['missingStart', []],
    ['missingEnd', [START]],
    ['invalidDate', ['DTSTART:20270230T070000', 'DURATION:PT8H']],
    ['invalidDate', ['DTSTART:20271301T070000', 'DURATION:PT8H']],
    ['invalidDate', [START, 'DTEND:20270210T256000']],
    ['invalidDate', ['DTSTART:20270210T070000-0800', 'DURATION:PT8H']],
    ['invalidDuration', [START, 'DURATION:8 hours']],
    ['endNotAfterStart', [START, 'DTEND:20270210T060000']],
    ['tooLong', [START, 'DURATION:P999999999999W']],
    ['unknownTimeZone', ['DTSTART;TZID=Mars/Olympus:20270210T070000', 'DURATION:PT8H']],
    ['unknownTimeZone', ['DTSTART;TZID=Central Standard Time:20270210T070000', 'DURATION:PT8H']],
    ['invalidRecurrence', [START, 'DURATION:PT8H', 'RRULE:FREQ=SOMETIMES']],
    ['invalidRecurrence', [START, 'DURATION:PT8H', 'RRULE:FREQ=DAILY;COUNT=0']],
    ['invalidRecurrence', [START, 'DURATION:PT8H', 'RRULE:FREQ=DAILY;CUONT=3']],
    ['invalidRecurrence', [START, 'DURATION:PT8H', 'RRULE:FREQ=MINUTELY;COUNT=2']],
    ['invalidRecurrence', [START, 'DURATION:PT8H', 'RRULE:FREQ=SECONDLY;UNTIL=20270211T000000Z']],
    [
      'invalidRecurrence',
      [START, 'DURATION:PT8H', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;UNTIL=20280101'],
    ],
    ['malformedLine', ['DTSTART;TZID="America/Chicago:20270210T070000']],
  ])('%s is reported for %j, and the other event is read', (code, lines) => {
    expect(parseComponents(buildEvent('SUMMARY:Broken', ...lines), VALID_EVENT)).toMatchObject({
      events: [{ key: 'valid' }],
      errors: [{ code, title: 'Broken', isRefusal: false }],
    });
  });

  test('an event without END does not absorb the next one', () => {
    const truncatedEvent = buildShiftEvent('truncated', '2027-02-02').replace('END:VEVENT', '');
    expect(parseComponents(truncatedEvent, VALID_EVENT)).toMatchObject({
      events: [{ key: 'valid' }],
      errors: [{ code: 'incomplete', uid: 'truncated' }],
    });
  });

  test('one outside the range is not reported', () => {
    expect(parseComponents(buildEvent('DTSTART:20200210T070000')).errors).toEqual([]);
  });
});

describe('refusals', () => {
  const UNBOUNDED_RULES = [
    'FREQ=SECONDLY',
    'FREQ=MINUTELY',
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
  ];
  const buildRefusal = (code) => ({
    events: [],
    errors: [{ code, isRefusal: true }],
    fileRange: null,
  });

  test.each([
    ['emptyFile', ' \n'],
    ['notCalendar', 'Date,Start,End\n'],
    ['notCalendar', 'BEGIN:VCARD\nEND:VCARD'],
  ])('%s is the cause for %j', (code, text) => {
    expect(parseText(text)).toEqual(buildRefusal(code));
  });

  test('the size limit counts bytes', () => {
    expect(parseComponents(`X-PADDING:${'é'.repeat(MAX_FILE_BYTES / 2)}`)).toEqual(
      buildRefusal('fileTooLarge'),
    );
  });

  test('5,000 occurrences are the limit', () => {
    expect(parseText(buildLargeCalendar(5000)).events).toHaveLength(5000);
    expect(parseText(buildLargeCalendar(5001))).toEqual(buildRefusal('tooManyEvents'));
  });

  test.each(UNBOUNDED_RULES)('%s in an event', (rule) => {
    const event = buildShiftEvent('endless', '2027-02-01', { lines: [`RRULE:${rule}`] });
    expect(parseComponents(event)).toEqual(buildRefusal('unboundedRecurrence'));
  });

  test.each(UNBOUNDED_RULES)('%s in a VTIMEZONE', (rule) => {
    const timeZone = WINDOWS_TIME_ZONE.replace(/FREQ=.*/, rule);
    expect(parseComponents(timeZone, VALID_EVENT)).toEqual(buildRefusal('unboundedRecurrence'));
  });

  test('a rule that never matches exhausts the step quota', () => {
    const event = buildShiftEvent('endless', '1000-01-01', {
      lines: ['RRULE:FREQ=DAILY;BYSETPOS=2;COUNT=5'],
    });
    expect(parseComponents(event)).toEqual(buildRefusal('unboundedRecurrence'));
  });
});
