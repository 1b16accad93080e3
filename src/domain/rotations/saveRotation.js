import { findById, upsertById } from '../records.js';
import { findWorkplace } from '../workplaces/workplaceQueries.js';
import { preserveHistory } from './rotationHistory.js';
import { listStartedShifts } from './rotationQueries.js';

/**
 * Adds or edits `rotation`. An edit changes only the shifts that have not started by `now`, unless
 * `rewritePast` applies it from the anchor and discards earlier versions. Exceptions always stay.
 */
export function saveRotation(schedule, rotation, { now, rewritePast = false }) {
  const previous = findById(schedule.rotations, rotation.id);
  if (!previous) return { ...schedule, rotations: [...schedule.rotations, rotation] };

  const isReassigned =
    rotation.workplaceId !== previous.workplaceId && canChangeWorkplace(schedule, previous, now);
  const { workplaceId } = isReassigned ? rotation : previous;
  const edited = { ...rotation, workplaceId, previousVersions: [] };
  const saved = rewritePast ? edited : preserveHistory(previous, edited, now);
  return {
    ...schedule,
    rotations: upsertById(schedule.rotations, saved),
    shifts: isReassigned
      ? reassignOverrides(schedule.shifts, previous, workplaceId)
      : schedule.shifts,
  };
}

/** All versions share one workplace, so changing it would move the pay of started shifts. */
export function canChangeWorkplace(schedule, rotation, now) {
  const isWorkplaceLost = findWorkplace(schedule, rotation.workplaceId) === undefined;
  return isWorkplaceLost || listStartedShifts(schedule, rotation, now).length === 0;
}

function reassignOverrides(shifts, rotation, workplaceId) {
  return shifts.map((shift) =>
    shift.rotationId === rotation.id && shift.workplaceId === rotation.workplaceId
      ? { ...shift, workplaceId }
      : shift,
  );
}
