import * as fc from 'fast-check';
import {
  buildJanuaryShifts,
  buildRotation,
  buildSchedule,
  buildShift,
  buildWorkplace,
  NIGHT_FIELDS,
} from '../../../test/builders.js';
import { TIME_ZONES } from '../../../test/timeZones.js';
import { addDays, countDaysBetween, listDates, toLocalDate } from '../dates.js';
import { hasStarted } from '../shifts/shiftStatus.js';
import { getLocalStartDate } from '../shifts/shiftTiming.js';
import { DEFAULT_TYPE_COLORS, SHIFT_TYPES } from '../shifts/shiftTypes.js';
import { fromMinuteOfDay, MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from '../times.js';
import {
  createWidgetSnapshot,
  createWidgetTimeline,
  findTimelineEntry,
  MAX_TIMELINE_ENTRY_COUNT,
} from './widgetTimeline.js';

const NOW = Date.parse('2027-01-12T15:00:00-05:00');

describe('createWidgetSnapshot', () => {
  function listSnapshotDates(collections) {
    return createWidgetSnapshot(buildSchedule(collections), NOW).next.map(getLocalStartDate);
  }

  test("has the workplace's colour for the type, and no pay or note", () => {
    const schedule = buildSchedule({
      workplaces: [buildWorkplace({ typeColors: { ...DEFAULT_TYPE_COLORS, Day: '#6FD8BE' } })],
      shifts: buildJanuaryShifts([13], { note: 'Room 4' }),
    });

    expect(createWidgetSnapshot(schedule, NOW)).toEqual({
      generatedAt: '2027-01-12T15:00:00-05:00',
      next: [
        {
          start: '2027-01-13T07:00:00-05:00',
          end: '2027-01-13T19:00:00-05:00',
          type: 'Day',
          customName: null,
          color: '#6FD8BE',
          workplaceName: 'Riverside ICU',
          workplaceColor: '#1976D2',
        },
      ],
    });
  });

  test('holds the first three of the current, stored and generated shifts', () => {
    const collections = { shifts: buildJanuaryShifts([11, 12, 16]), rotations: [buildRotation()] };

    expect(listSnapshotDates(collections)).toEqual(['2027-01-12', '2027-01-13', '2027-01-14']);
  });

  test.each([{ status: 'cancelled' }, { type: 'Cancelled' }, { type: 'PaidTimeOff' }])(
    'leaves out a shift with %j',
    (fields) => {
      expect(listSnapshotDates({ shifts: buildJanuaryShifts([13], fields) })).toEqual([]);
    },
  );
});

describe('createWidgetTimeline', () => {
  function createTimeline(collections) {
    return createWidgetTimeline(buildSchedule(collections), NOW);
  }

  test('ends empty, not expired, after the last shift', () => {
    expect(createTimeline({ shifts: buildJanuaryShifts([13]) }).at(-1)).toEqual({
      startInstant: Date.parse('2027-01-13T19:00:00-05:00'),
      next: [],
      isExpired: false,
    });
  });

  test('expires after 60 whole days when shifts remain', () => {
    expect(createTimeline({ rotations: [buildRotation()] }).at(-1)).toEqual({
      startInstant: Date.parse('2027-03-14T00:00:00-05:00'),
      next: [],
      isExpired: true,
    });
  });

  test('shows a shift that is more than 60 days ahead', () => {
    const [entry] = createTimeline({ shifts: [buildShift({ date: '2027-09-01' })] });

    expect(entry.next.map(getLocalStartDate)).toEqual(['2027-09-01']);
  });

  test('expires early when the entries reach their limit', () => {
    const shifts = listDates({ startDate: '2027-01-13', endDate: '2027-03-10' }).flatMap((date) =>
      ['08', '12', '16'].map((hour) =>
        buildShift({ date, startTime: `${hour}:00`, endTime: `${hour}:45` }),
      ),
    );

    const entries = createTimeline({ shifts });

    expect(entries).toHaveLength(MAX_TIMELINE_ENTRY_COUNT);
    expect(entries.at(-1).isExpired).toBe(true);
  });

  test('the first entry applies when the clock is set back', () => {
    const entries = createTimeline({ shifts: buildJanuaryShifts([13]) });

    expect(findTimelineEntry(entries, NOW - 1)).toBe(entries[0]);
  });

  describe.each(TIME_ZONES)('across the daylight saving change in %s', (timeZone) => {
    const publishInstant = Date.parse('2027-02-20T12:00:00Z');
    const timeArbitrary = fc.nat(47).map((index) => fromMinuteOfDay(index * 30));
    const fieldsArbitrary = fc.record({
      date: fc.nat(75).map((dayCount) => addDays('2027-02-18', dayCount)),
      startTime: timeArbitrary,
      endTime: fc.constantFrom('00:00', '07:00', '19:00'),
      type: fc.constantFrom(...SHIFT_TYPES),
    });

    function getRelativeDay(item, now) {
      if (hasStarted(item, now)) return 'current';
      return ['today', 'tomorrow'][countDaysBetween(toLocalDate(now), getLocalStartDate(item))];
    }

    function addRelativeDays(items, now) {
      return items.map((item) => ({ ...item, relativeDay: getRelativeDay(item, now) }));
    }

    test('the entry in effect equals a snapshot made at that instant', () => {
      setTimeZone(timeZone);
      fc.assert(
        fc.property(fc.array(fieldsArbitrary), fc.nat(60 * MINUTES_PER_DAY), (fields, minutes) => {
          const schedule = buildSchedule({
            shifts: fields.map((values, index) => buildShift({ ...values, id: `shift-${index}` })),
            rotations: [buildRotation({ template: NIGHT_FIELDS })],
          });
          const now = publishInstant + minutes * MILLISECONDS_PER_MINUTE;

          const entry = findTimelineEntry(createWidgetTimeline(schedule, publishInstant), now);

          expect(addRelativeDays(entry.next, entry.startInstant)).toEqual(
            addRelativeDays(createWidgetSnapshot(schedule, now).next, now),
          );
        }),
      );
    });
  });
});
