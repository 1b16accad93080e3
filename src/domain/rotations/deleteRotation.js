import { findById, removeById } from '../records.js';
import { hasStarted } from '../shifts/shiftStatus.js';
import { listOverrides, listStartedShifts } from './rotationQueries.js';

/**
 * Removes a rotation with its exceptions and overrides. With `keepPastShifts`, its shifts that have
 * started by `now` stay as ordinary stored shifts, and with `keepUpcomingOverrides` so do its later
 * edited days. An override at another workplace always stays.
 */
export function deleteRotation(
  schedule,
  rotationId,
  { keepPastShifts, keepUpcomingOverrides, now },
) {
  const rotation = findById(schedule.rotations, rotationId);
  if (!rotation) return schedule;

  const keptShifts = [
    ...(keepPastShifts ? listStartedShifts(schedule, rotation, now) : []),
    ...listOverrides(schedule, rotation).filter(
      (shift) =>
        shift.workplaceId !== rotation.workplaceId ||
        (keepUpcomingOverrides && !hasStarted(shift, now)),
    ),
  ];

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

/** Returns the number of shifts that deleting `rotation` can keep, and of overrides it removes. */
export function countRotationRecords(schedule, rotation, now) {
  const upcomingOverrides = listOverrides(schedule, rotation).filter(
    (shift) => shift.workplaceId === rotation.workplaceId && !hasStarted(shift, now),
  );
  return {
    pastShiftCount: listStartedShifts(schedule, rotation, now).length,
    upcomingOverrideCount: upcomingOverrides.length,
  };
}

function detachFromRotation({ occurrenceDate, ...shift }) {
  return { ...shift, rotationId: null, overrideOf: null };
}
