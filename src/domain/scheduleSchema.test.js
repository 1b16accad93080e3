import { buildShift } from '../../test/builders.js';
import { scheduleSchema } from './scheduleSchema.js';

test('every collection defaults to empty', () => {
  expect(scheduleSchema.parse({})).toEqual({
    workplaces: [],
    shifts: [],
    rotations: [],
    exceptions: [],
    payStubs: [],
  });
});

test.each([
  ['2027-01-04T07:00-05:00', true],
  ['2027-01-04T12:00:00.000Z', true],
  ['2027-01-04T07:00:00', false],
  ['2027-01-04', false],
])('a start of %s is valid: %s', (start, isValid) => {
  expect(scheduleSchema.safeParse({ shifts: [{ ...buildShift(), start }] }).success).toBe(isValid);
});
