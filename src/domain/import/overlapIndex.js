import { MINUTES_PER_DAY, toEpochMinute } from '../times.js';

/** Returns a growing set of shifts that answers overlap queries without scanning all of them. */
export function createOverlapIndex(initialShifts) {
  const intervalsByDay = new Map();

  function addShift(shift) {
    const interval = toInterval(shift);
    for (const day of listEpochDays(interval)) {
      if (intervalsByDay.has(day)) intervalsByDay.get(day).push(interval);
      else intervalsByDay.set(day, [interval]);
    }
  }

  function hasOverlap(shift) {
    const { start, end } = toInterval(shift);
    return listEpochDays({ start, end }).some((day) =>
      intervalsByDay.get(day)?.some((other) => other.start < end && start < other.end),
    );
  }

  initialShifts.forEach(addShift);
  return { addShift, hasOverlap };
}

function toInterval(shift) {
  return { start: toEpochMinute(shift.start), end: toEpochMinute(shift.end) };
}

function listEpochDays({ start, end }) {
  const days = [];
  for (let day = Math.floor(start / MINUTES_PER_DAY); day * MINUTES_PER_DAY < end; day += 1) {
    days.push(day);
  }
  return days;
}
