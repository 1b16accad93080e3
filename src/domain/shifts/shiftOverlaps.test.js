import { buildSchedule, buildShift, NIGHT_FIELDS } from '../../../test/builders.js';
import { findOverlappingShifts } from './shiftOverlaps.js';

test.each([
  [
    'the night before, ending at 07:30',
    { ...NIGHT_FIELDS, date: '2027-01-03', endTime: '07:30' },
    1,
  ],
  ['the same hours at another workplace', { workplaceId: 'clinic' }, 1],
  ['a night that starts as it ends', NIGHT_FIELDS, 0],
  ['a cancelled shift', { id: 'other', status: 'cancelled' }, 0],
  ['itself', {}, 0],
])('a Day shift against %s', (_, fields, expectedCount) => {
  const schedule = buildSchedule({ shifts: [buildShift(fields)] });
  expect(findOverlappingShifts(schedule, buildShift())).toHaveLength(expectedCount);
});
