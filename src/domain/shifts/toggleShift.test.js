import { buildRotation, buildSchedule, buildShift } from '../../../test/builders.js';
import { toggleShift } from './toggleShift.js';

test('toggling a rotation day twice gives it back to the rotation', () => {
  const schedule = buildSchedule({ rotations: [buildRotation()] });
  expect(toggleShift(toggleShift(schedule, buildShift()), buildShift())).toEqual(schedule);
});

test.each([
  { note: 'Swap' },
  { bonus: '50' },
  { breakMin: 45 },
  { premiumIds: ['charge'] },
  { status: 'cancelled' },
])('a matching shift with %j is not removed', (fields) => {
  const schedule = buildSchedule({ shifts: [buildShift(fields)] });
  expect(toggleShift(schedule, buildShift({ id: 'new' }))).toBe(schedule);
});
