import {
  buildClinic,
  buildRotation,
  buildSchedule,
  buildWorkplace,
} from '../../../test/builders.js';
import { getDayOfMonth } from '../dates.js';
import { calculateEarnings } from '../pay/calculateEarnings.js';
import { findById } from '../records.js';
import { scheduleSchema } from '../scheduleSchema.js';
import { listShifts } from '../shifts/listShifts.js';
import { deleteShift, moveShift, saveShift } from '../shifts/shiftEdits.js';
import { deleteWorkplace } from '../workplaces/workplaceEdits.js';
import { countRotationRecords, deleteRotation } from './deleteRotation.js';

const now = Date.parse('2027-01-13T15:00:00-05:00');
const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };

/** January 5 is skipped, the 8th is moved to the 7th, and the 18th is moved to the 20th. */
function buildEditedSchedule() {
  let schedule = buildSchedule({
    workplaces: [buildWorkplace(), buildClinic()],
    rotations: [buildRotation()],
  });
  schedule = deleteShift(schedule, findOccurrence(schedule, '2027-01-05'));
  schedule = moveShift(schedule, findOccurrence(schedule, '2027-01-08'), '2027-01-07');
  return moveShift(schedule, findOccurrence(schedule, '2027-01-18'), '2027-01-20');
}

function findOccurrence(schedule, date) {
  return findById(listShifts(schedule, YEAR), `rotation:${date}`);
}

function listShiftDays(schedule) {
  return listShifts(schedule, YEAR).map((shift) => getDayOfMonth(shift.start));
}

describe.each([
  [
    'deleteRotation',
    (schedule, keepPastShifts) => deleteRotation(schedule, 'rotation', { keepPastShifts, now }),
    [],
  ],
  [
    'deleteWorkplace',
    (schedule, keepShifts) => deleteWorkplace(schedule, 'hospital', { keepShifts, now }),
    [20],
  ],
])('%s', (_, applyDeletion, keptUpcomingDays) => {
  test('removes the rotation and its exceptions', () => {
    expect(applyDeletion(buildEditedSchedule(), true)).toMatchObject({
      rotations: [],
      exceptions: [],
    });
  });

  test(`keeps the started shifts, and of the upcoming ones only [${keptUpcomingDays}]`, () => {
    expect(listShiftDays(applyDeletion(buildEditedSchedule(), true))).toEqual([
      4,
      7,
      9,
      10,
      13,
      ...keptUpcomingDays,
    ]);
  });

  test('keeps the pay of the started shifts', () => {
    const { grossPay } = calculateEarnings(applyDeletion(buildEditedSchedule(), true), {
      ...YEAR,
      endDate: '2027-01-13',
    });

    expect(grossPay.toFixed(2)).toBe('3000.00');
  });

  test('stores the kept shifts as valid records without a rotation', () => {
    const schedule = applyDeletion(buildEditedSchedule(), true);

    expect(scheduleSchema.parse(schedule)).toEqual(schedule);
    expect(schedule.shifts.filter((shift) => shift.rotationId !== null)).toEqual([]);
  });

  test('removes the past shifts too on request', () => {
    expect(listShiftDays(applyDeletion(buildEditedSchedule(), false))).toEqual([]);
  });

  test('never removes an override at another workplace', () => {
    const schedule = buildEditedSchedule();
    const override = { ...findOccurrence(schedule, '2027-01-22'), workplaceId: 'clinic' };

    expect(listShiftDays(applyDeletion(saveShift(schedule, override), false))).toEqual([22]);
  });

  test("leaves another workplace's rotation", () => {
    const otherRotation = buildRotation({ id: 'other', workplaceId: 'clinic' });
    const schedule = { ...buildEditedSchedule(), rotations: [buildRotation(), otherRotation] };

    expect(applyDeletion(schedule, false).rotations).toEqual([otherRotation]);
  });
});

test('countRotationRecords counts started shifts and upcoming overrides', () => {
  expect(countRotationRecords(buildEditedSchedule(), buildRotation(), now)).toEqual({
    pastShiftCount: 5,
    upcomingOverrideCount: 1,
  });
});
