import { addDays, getLaterDate, toLocalDate } from '../dates.js';
import { getRotationStartDate, listGeneratedShifts } from '../rotations/expandRotation.js';
import { sortShifts } from './listShifts.js';
import { hasEnded, isOnDuty } from './shiftStatus.js';

const SEARCH_STEP_DAYS = 14;

/**
 * Returns the first `count` shifts that have not ended at `now` (epoch milliseconds), the current
 * one included, however far ahead they are. Cancelled shifts and paid time off are left out.
 */
export function listUpcomingShifts(schedule, now, count) {
  const startDate = getEarliestUnfinishedPayDate(now);
  const storedShifts = schedule.shifts.filter(
    (shift) => shift.start >= startDate && isOnDuty(shift) && !hasEnded(shift, now),
  );
  const generatedShifts = schedule.rotations.flatMap((rotation) =>
    listUpcomingGeneratedShifts(schedule, rotation, now, count),
  );
  return sortShifts([...storedShifts, ...generatedShifts]).slice(0, count);
}

/** Allows one day for a shift's length and two for its time zone. */
function getEarliestUnfinishedPayDate(now) {
  return addDays(toLocalDate(now), -3);
}

function listUpcomingGeneratedShifts(schedule, rotation, now, count) {
  const shifts = [];
  let startDate = getLaterDate(getEarliestUnfinishedPayDate(now), getRotationStartDate(rotation));
  // Bounds the search for a rotation whose templates are never on duty.
  const limitDate = addDays(getLaterDate(startDate, rotation.anchor), 4 * 366);
  const lastDate = rotation.until && rotation.until < limitDate ? rotation.until : limitDate;

  while (shifts.length < count && startDate <= lastDate) {
    const endDate = addDays(startDate, SEARCH_STEP_DAYS - 1);
    const candidates = listGeneratedShifts(schedule, rotation, { startDate, endDate });
    shifts.push(...candidates.filter((shift) => isOnDuty(shift) && !hasEnded(shift, now)));
    startDate = addDays(endDate, 1);
  }
  return shifts;
}
