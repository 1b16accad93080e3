import { addDays } from '../dates.js';
import { listShifts } from './listShifts.js';
import { isCancelled } from './shiftStatus.js';
import { getLocalStartDate } from './shiftTiming.js';

/** Returns the other shifts at any workplace that overlap `shift`, ignoring cancelled ones. */
export function findOverlappingShifts(schedule, shift) {
  if (isCancelled(shift)) return [];
  const date = getLocalStartDate(shift);
  return listShifts(schedule, {
    startDate: addDays(date, -2),
    endDate: addDays(date, 2),
  }).filter((other) => other.id !== shift.id && !isCancelled(other) && isOverlap(shift, other));
}

export function isOverlap(first, second) {
  return (
    Date.parse(first.start) < Date.parse(second.end) &&
    Date.parse(second.start) < Date.parse(first.end)
  );
}
