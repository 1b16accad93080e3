import { buildJanuaryShifts, buildSchedule } from '../../../test/builders.js';
import { listUsualShifts } from './usualShifts.js';

test('one missed break does not change the usual break', () => {
  const shifts = [...buildJanuaryShifts([4, 5], { breakMin: 30 }), ...buildJanuaryShifts([6])];
  expect(listUsualShifts(buildSchedule({ shifts })).map(({ template }) => template)).toMatchObject([
    { type: 'Day', breakMin: 30 },
    { type: 'Night' },
  ]);
});
