import { addDays, DAYS_PER_WEEK, listDates } from '../dates.js';
import { upsertById } from '../records.js';
import { listShifts } from '../shifts/listShifts.js';
import { findOverlappingShifts } from '../shifts/shiftOverlaps.js';
import { isCancelled } from '../shifts/shiftStatus.js';
import { getLocalStartDate, getPaidMinutes } from '../shifts/shiftTiming.js';

const PREVIEW_WEEK_COUNT = 4;

/**
 * Returns `{ days, shiftCount, overlapCount, weeklyMinutes }` for four weeks of `rotation` from
 * `startDate`, with its exceptions applied. `rotation` need not be saved. A day is
 * `{ date, shift, hasOverlap }`; `shift` is undefined on a day off.
 */
export function createRotationPreview(schedule, rotation, startDate) {
  const range = { startDate, endDate: addDays(startDate, PREVIEW_WEEK_COUNT * DAYS_PER_WEEK - 1) };
  const draftSchedule = { ...schedule, rotations: upsertById(schedule.rotations, rotation) };
  const shifts = listShifts(draftSchedule, range).filter(
    (shift) => shift.rotationId === rotation.id && !isCancelled(shift),
  );
  const days = listDates(range).map((date) => {
    const dayShifts = shifts.filter((shift) => getLocalStartDate(shift) === date);
    const hasOverlap = dayShifts.some(
      (shift) => findOverlappingShifts(draftSchedule, shift).length > 0,
    );
    return { date, shift: dayShifts[0], hasOverlap };
  });
  const paidMinutes = shifts.reduce((total, shift) => total + getPaidMinutes(shift), 0);
  return {
    days,
    shiftCount: shifts.length,
    overlapCount: days.filter((day) => day.hasOverlap).length,
    weeklyMinutes: paidMinutes / PREVIEW_WEEK_COUNT,
  };
}
