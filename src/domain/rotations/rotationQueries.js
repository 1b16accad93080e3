import { toLocalDate } from '../dates.js';
import { hasStarted } from '../shifts/shiftStatus.js';
import { listUpcomingShifts } from '../shifts/upcomingShifts.js';
import { getRotationStartDate, listGeneratedShifts } from './expandRotation.js';

/** Returns the stored shifts that replace days of `rotation`, at any workplace. */
export function listOverrides(schedule, rotation) {
  return schedule.shifts.filter((shift) => shift.rotationId === rotation.id);
}

/** Returns the generated shifts and overrides at the rotation's workplace that started by `now`. */
export function listStartedShifts(schedule, rotation, now) {
  const range = { startDate: getRotationStartDate(rotation), endDate: toLocalDate(now) };
  return [
    ...listGeneratedShifts(schedule, rotation, range),
    ...listOverrides(schedule, rotation),
  ].filter((shift) => shift.workplaceId === rotation.workplaceId && hasStarted(shift, now));
}

/** Returns the rotation's current or next shift, overrides included, or undefined. */
export function findNextShift(schedule, rotation, now) {
  const shifts = listOverrides(schedule, rotation);
  return listUpcomingShifts({ ...schedule, rotations: [rotation], shifts }, now, 1)[0];
}
