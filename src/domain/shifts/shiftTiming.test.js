import { buildShift, NIGHT_FIELDS } from '../../../test/builders.js';
import { TIME_ZONES } from '../../../test/timeZones.js';
import { listDates } from '../dates.js';
import { createShiftFromTemplate } from './shiftTemplates.js';
import {
  createTimestamps,
  findTimingError,
  getElapsedMinutes,
  getLocalTiming,
  getPayDate,
  updateTimestamps,
} from './shiftTiming.js';

test.each([
  ['America/New_York', '2027-03-13', 660],
  ['America/New_York', '2027-11-06', 780],
  ['America/Los_Angeles', '2027-03-13', 660],
  ['Europe/London', '2027-03-27', 660],
  ['Europe/London', '2027-10-30', 780],
  ['Asia/Kolkata', '2027-12-31', 720],
  ['Australia/Lord_Howe', '2027-04-03', 750],
  ['Australia/Lord_Howe', '2027-10-02', 690],
  ['America/Santiago', '2027-04-03', 780],
  ['America/Santiago', '2027-09-04', 660],
])('in %s, the night of %s lasts %i minutes', (timeZone, date, expectedMinutes) => {
  setTimeZone(timeZone);
  expect(getElapsedMinutes(buildShift({ ...NIGHT_FIELDS, date }))).toBe(expectedMinutes);
});

test.each(TIME_ZONES)(
  'in %s, a template gives a valid shift on its date, on every date',
  (timeZone) => {
    setTimeZone(timeZone);
    const timePairs = [
      '00:00-01:00',
      '01:30-02:15',
      '02:00-03:00',
      '02:30-03:15',
      '23:30-00:15',
      '07:00-07:00',
      '02:30-02:30',
      '01:30-01:15',
      '00:00-00:00',
    ];

    const failures = listDates({ startDate: '2027-12-31', endDate: '2028-12-31' }).flatMap((date) =>
      timePairs
        .map((timePair) => {
          const [startTime, endTime] = timePair.split('-');
          return createShiftFromTemplate({ startTime, endTime, breakMin: 30 }, { date });
        })
        .filter((shift) => findTimingError(shift) !== null || getPayDate(shift) !== date),
    );

    expect(failures).toEqual([]);
  },
);

test('a 24-hour shift is valid when it lasts 25 hours', () => {
  const shift = buildShift({ date: '2027-11-06', endTime: '07:00' });
  expect(getElapsedMinutes(shift)).toBe(25 * 60);
});

test.each([
  ['2027-01-04T07:00:00-05:00', 0, 'endNotAfterStart'],
  ['2027-01-05T07:01:00-05:00', 0, 'durationTooLong'],
  ['2027-01-04T08:00:00-05:00', 60, 'breakTooLong'],
  ['2027-01-04T08:00:00-05:00', 59, null],
])('a 07:00 shift until %s with a break of %i gives %s', (end, breakMin, expectedError) => {
  expect(findTimingError({ start: '2027-01-04T07:00:00-05:00', end, breakMin })).toBe(
    expectedError,
  );
});

describe('updateTimestamps', () => {
  const LOS_ANGELES_NIGHT = {
    start: '2027-01-04T19:00:00-08:00',
    end: '2027-01-05T07:00:00-08:00',
  };

  function editTiming(shift, changes) {
    return updateTimestamps(shift, { ...getLocalTiming(shift), ...changes });
  }

  test('unedited times are not rewritten', () => {
    expect(editTiming(LOS_ANGELES_NIGHT, {})).toEqual(LOS_ANGELES_NIGHT);
  });

  test('a time edited in another zone keeps its stored offset', () => {
    expect(editTiming(LOS_ANGELES_NIGHT, { endTime: '10:30' })).toEqual({
      ...LOS_ANGELES_NIGHT,
      end: '2027-01-05T07:30:00-08:00',
    });
  });

  test("a new date takes the device's offset", () => {
    expect(editTiming(LOS_ANGELES_NIGHT, { date: '2027-01-06' }).start).toBe(
      '2027-01-06T22:00:00-05:00',
    );
  });

  test('a start moved past the end time puts the end on the next day', () => {
    expect(editTiming(buildShift(), { startTime: '20:00' }).end).toBe('2027-01-05T19:00:00-05:00');
  });

  test('an end moved across a clock change takes the new offset', () => {
    const shift = createTimestamps({ date: '2027-03-13', startTime: '19:00', endTime: '23:00' });
    expect(editTiming(shift, { endTime: '07:00' }).end).toBe('2027-03-14T07:00:00-04:00');
  });

  test('an unedited end in the repeated hour keeps its instant', () => {
    const shift = { start: '2027-11-06T19:00:00-04:00', end: '2027-11-07T01:30:00-05:00' };
    expect(editTiming(shift, { startTime: '18:00' }).end).toBe(shift.end);
  });
});
