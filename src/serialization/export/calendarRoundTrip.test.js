import { buildRotation, buildShift, NIGHT_FIELDS } from '../../../test/builders.js';
import { buildExportOptions, buildReport } from '../../../test/exportHelpers.js';
import { TIME_ZONES } from '../../../test/timeZones.js';
import { SHIFT_TYPES } from '../../domain/shifts/shiftTypes.js';
import { parseCalendarEvents } from '../calendarImport/parseCalendarEvents.js';
import { createCalendarText } from './createCalendarText.js';

function reimportEvents(report) {
  const text = createCalendarText(report, buildExportOptions({ alertMinutes: 60 }));
  return parseCalendarEvents(text, report.range).events;
}

test.each(TIME_ZONES)('a year of nights keeps its times in %s', (timeZone) => {
  setTimeZone(timeZone);
  // Every night but Wednesday's, which includes each daylight saving change.
  const rotation = buildRotation({ template: NIGHT_FIELDS, pattern: [6, 1], anchor: '2027-01-07' });
  const report = buildReport({ rotations: [rotation] }, { endDate: '2027-12-31' });

  const expectedEvents = report.rows.map(({ shift }) => ({ start: shift.start, end: shift.end }));
  expect(expectedEvents).toHaveLength(308);
  expect(reimportEvents(report)).toMatchObject(expectedEvents);
});

test.each(SHIFT_TYPES)('the type %s is kept', (type) => {
  const report = buildReport({ shifts: [buildShift({ type })] });
  expect(reimportEvents(report)).toMatchObject([{ declaredType: type }]);
});

test('a cancellation is kept', () => {
  const report = buildReport({ shifts: [buildShift({ status: 'cancelled' })] });
  expect(reimportEvents(report)).toMatchObject([{ isCancelled: true }]);
});
