import ICAL from 'ical.js';
import { buildRotation, buildSchedule, buildShift, NIGHT_FIELDS } from '../../../test/builders.js';
import { buildExportOptions, buildReport, JANUARY } from '../../../test/exportHelpers.js';
import { listShifts } from '../../domain/shifts/listShifts.js';
import { moveShift } from '../../domain/shifts/shiftEdits.js';
import { createCalendarText } from './createCalendarText.js';

function exportText(collections, options) {
  return createCalendarText(buildReport(collections), buildExportOptions(options));
}

function exportLines(shiftFields, options) {
  return exportText({ shifts: [buildShift(shiftFields)] }, options).split('\r\n');
}

function exportEvents(collections, options) {
  return ICAL.Component.fromString(exportText(collections, options))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

test('writes a shift in UTC, with no pay, note or alarm', () => {
  const fields = { ...NIGHT_FIELDS, id: 'a1', customName: 'Float', note: 'Private', bonus: '150' };
  expect(exportLines(fields, { includesPay: true })).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Twelves//Shift schedule//EN',
    'CALSCALE:GREGORIAN',
    'BEGIN:VEVENT',
    'UID:a1@twelves',
    'DTSTAMP:20270112T200000Z',
    expect.stringMatching(/^SEQUENCE:\d{8}$/),
    'DTSTART:20270105T000000Z',
    'DTEND:20270105T120000Z',
    'SUMMARY:Night · Float',
    'LOCATION:Riverside ICU',
    'STATUS:CONFIRMED',
    'TRANSP:OPAQUE',
    'X-TWELVES-TYPE:Night',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test('keeps the UID of a generated shift after it is moved', () => {
  const schedule = buildSchedule({ rotations: [buildRotation()] });
  const edited = moveShift(schedule, listShifts(schedule, JANUARY)[0], '2027-01-02');
  expect(exportEvents(edited)[0].uid).toBe(exportEvents(schedule)[0].uid);
});

test('gives a later export a higher sequence number', () => {
  const getSequence = (timestamp) =>
    exportEvents({ shifts: [buildShift()] }, { now: Date.parse(timestamp) })[0].sequence;
  expect(getSequence('2027-01-12T15:01:00Z')).toBeGreaterThan(getSequence('2027-01-12T15:00:00Z'));
});

test.each([
  [{ status: 'cancelled' }, 'SUMMARY:Cancelled: Day'],
  [{ type: 'Cancelled' }, 'SUMMARY:Cancelled'],
])('marks %j as cancelled and free', (fields, expectedSummary) => {
  expect(exportLines(fields)).toEqual(
    expect.arrayContaining([expectedSummary, 'STATUS:CANCELLED', 'TRANSP:TRANSPARENT']),
  );
});

test('adds the alarm before the start', () => {
  expect(exportText({ shifts: [buildShift()] }, { alertMinutes: 120 })).toContain(
    'BEGIN:VALARM\r\nACTION:DISPLAY\r\nDESCRIPTION:Day\r\nTRIGGER:-PT120M\r\nEND:VALARM',
  );
});

test.each([{ status: 'cancelled' }, { type: 'PaidTimeOff' }])('adds no alarm to %j', (fields) => {
  expect(exportLines(fields, { alertMinutes: 60 })).not.toContain('BEGIN:VALARM');
});

test('keeps iCalendar syntax in a note as text', () => {
  const note = 'a;b,c\\n\nEND:VEVENT\nBEGIN:VEVENT';
  const events = exportEvents({ shifts: [buildShift({ note })] }, { includesNotes: true });
  expect(events.map((event) => event.description)).toEqual([note]);
});

test('escapes carriage returns and drops control characters', () => {
  const lines = exportLines({ note: 'a\rb\r\nc\u0000' }, { includesNotes: true });
  expect(lines).toContain('DESCRIPTION:a\\nb\\nc');
});

test('folds lines at 75 octets', () => {
  const lines = exportLines({ note: 'x'.repeat(160) + '🏥'.repeat(20) }, { includesNotes: true });
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
});
