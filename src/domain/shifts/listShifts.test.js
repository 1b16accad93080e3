import {
  buildJanuaryShifts,
  buildRotation,
  buildSchedule,
  buildShift,
} from '../../../test/builders.js';
import { listShifts } from './listShifts.js';
import { getPayDate } from './shiftTiming.js';

test('stored and generated shifts are merged in order of start', () => {
  const schedule = buildSchedule({
    shifts: buildJanuaryShifts([6, 3]),
    rotations: [buildRotation()],
  });
  const shifts = listShifts(schedule, { startDate: '2027-01-03', endDate: '2027-01-06' });
  expect(shifts.map(getPayDate)).toEqual(['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-06']);
});

test('a shift is listed on its start date in device time, not on its pay date', () => {
  const shift = buildShift({
    start: '2027-01-31T23:00:00-08:00',
    end: '2027-02-01T07:00:00-08:00',
  });
  const listDay = (date) =>
    listShifts(buildSchedule({ shifts: [shift] }), { startDate: date, endDate: date });
  expect([listDay('2027-01-31'), listDay('2027-02-01')]).toEqual([[], [shift]]);
});

test('workplaceId excludes stored and generated shifts of other workplaces', () => {
  const schedule = buildSchedule({ shifts: [buildShift()], rotations: [buildRotation()] });
  expect(
    listShifts(schedule, { startDate: '2027-01-01', endDate: '2027-01-31', workplaceId: 'clinic' }),
  ).toEqual([]);
});
