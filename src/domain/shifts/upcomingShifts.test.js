import {
  buildJanuaryShifts,
  buildRotation,
  buildSchedule,
  NIGHT_FIELDS,
} from '../../../test/builders.js';
import { getPayDate } from './shiftTiming.js';
import { listUpcomingShifts } from './upcomingShifts.js';

function listUpcomingDates(collections) {
  const now = Date.parse('2027-01-12T03:00:00-05:00');
  return listUpcomingShifts(buildSchedule(collections), now, 2).map(getPayDate);
}

test('a shift in progress since yesterday comes first', () => {
  expect(listUpcomingDates({ shifts: buildJanuaryShifts([10, 11, 13, 14], NIGHT_FIELDS) })).toEqual(
    ['2027-01-11', '2027-01-13'],
  );
});

test.each([{ status: 'cancelled' }, { type: 'PaidTimeOff' }])(
  'a shift with %j is left out',
  (fields) => {
    expect(listUpcomingDates({ shifts: buildJanuaryShifts([13], fields) })).toEqual([]);
  },
);

test('a rotation that starts years ahead is found', () => {
  expect(listUpcomingDates({ rotations: [buildRotation({ anchor: '2040-01-02' })] })).toEqual([
    '2040-01-02',
    '2040-01-03',
  ]);
});

test('the search ends for a rotation that is never on duty', () => {
  const template = { type: 'PaidTimeOff', startTime: '07:00', endTime: '19:00' };
  expect(listUpcomingDates({ rotations: [buildRotation({ template })] })).toEqual([]);
});
