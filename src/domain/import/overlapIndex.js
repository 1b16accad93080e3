import { MILLISECONDS_PER_DAY } from '../dates.js';
import { isOverlap } from '../shifts/shiftOverlaps.js';

/** Returns a growing set of shifts that answers overlap queries without scanning all of them. */
export function createOverlapIndex(initialShifts) {
  const shiftsByDay = new Map();

  function addShift(shift) {
    for (const day of listEpochDays(shift)) {
      if (shiftsByDay.has(day)) shiftsByDay.get(day).push(shift);
      else shiftsByDay.set(day, [shift]);
    }
  }

  function hasOverlap(shift) {
    return listEpochDays(shift).some((day) =>
      shiftsByDay.get(day)?.some((other) => isOverlap(shift, other)),
    );
  }

  initialShifts.forEach(addShift);
  return { addShift, hasOverlap };
}

function listEpochDays({ start, end }) {
  const firstDay = Math.floor(Date.parse(start) / MILLISECONDS_PER_DAY);
  const lastDay = Math.floor(Date.parse(end) / MILLISECONDS_PER_DAY);
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
}
