import { toLocalDate } from '../dates.js';
import { findById, removeById } from '../records.js';
import { hasStarted } from '../shifts/shiftStatus.js';
import { getRotationStartDate, listGeneratedShifts } from './expandRotation.js';

/**
 * Removes a rotation with its exceptions and overrides. With `keepPastShifts`, its shifts that have
 * started by `now` stay as ordinary stored shifts. An override at another workplace always stays.
 */
export function deleteRotation(schedule, rotationId, { keepPastShifts, now }) {
  const rotation = findById(schedule.rotations, rotationId);
  if (!rotation) return schedule;

  const pastRange = { startDate: getRotationStartDate(rotation), endDate: toLocalDate(now) };
  const keptShifts = [
    ...listGeneratedShifts(schedule, rotation, pastRange),
    ...schedule.shifts.filter((shift) => shift.rotationId === rotationId),
  ].filter(
    (shift) =>
      shift.workplaceId !== rotation.workplaceId || (keepPastShifts && hasStarted(shift, now)),
  );

  return {
    ...schedule,
    rotations: removeById(schedule.rotations, rotationId),
    exceptions: schedule.exceptions.filter((exception) => exception.rotationId !== rotationId),
    shifts: [
      ...schedule.shifts.filter((shift) => shift.rotationId !== rotationId),
      ...keptShifts.map(detachFromRotation),
    ],
  };
}

function detachFromRotation({ occurrenceDate, ...shift }) {
  return { ...shift, rotationId: null, overrideOf: null };
}
