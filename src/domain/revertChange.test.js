import { buildJanuaryShifts, buildSchedule } from '../../test/builders.js';
import { revertChange } from './revertChange.js';
import { cancelShift, deleteShift } from './shifts/shiftEdits.js';

test('reverting the last change restores the schedule', () => {
  const before = buildSchedule({ shifts: buildJanuaryShifts([4, 5]) });
  const after = deleteShift(before, before.shifts[0]);
  expect(revertChange(after, { before, after })).toEqual(before);
});

test('reverting a change keeps a later edit to another record', () => {
  const before = buildSchedule({ shifts: buildJanuaryShifts([4, 5]) });
  const [deletedShift, editedShift] = before.shifts;
  const after = deleteShift(before, deletedShift);

  const { shifts } = revertChange(cancelShift(after, editedShift), { before, after });

  expect(shifts).toEqual([{ ...editedShift, status: 'cancelled' }, deletedShift]);
});
