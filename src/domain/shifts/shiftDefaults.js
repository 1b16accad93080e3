import { listTemplates } from '../rotations/rotationPattern.js';
import { listActiveWorkplaces } from '../workplaces/workplaceQueries.js';
import { getInitialTemplate, getTemplateOfShift } from './shiftTemplates.js';

/**
 * Returns the template for a new shift: that of the last saved shift of `type` at the workplace,
 * else that of one of its rotations, else the type's initial template.
 */
export function getDefaultTemplate(schedule, workplaceId, type) {
  const lastShift = schedule.shifts.findLast(
    (shift) => shift.workplaceId === workplaceId && shift.type === type,
  );
  if (lastShift) return getTemplateOfShift(lastShift);

  const rotationTemplate = schedule.rotations
    .filter((rotation) => rotation.workplaceId === workplaceId)
    .flatMap(listTemplates)
    .findLast((template) => template.type === type);
  return rotationTemplate ?? getInitialTemplate(type);
}

const ORDINARY_TYPES = ['Day', 'Night', 'Hour12', 'Hour8'];

/** Returns the last ordinary type used at the workplace; OT, On-Call and PTO are never assumed. */
export function getDefaultType(schedule, workplaceId) {
  const lastShift = schedule.shifts.findLast(
    (shift) => shift.workplaceId === workplaceId && ORDINARY_TYPES.includes(shift.type),
  );
  const lastRotation = schedule.rotations.findLast(
    (rotation) =>
      rotation.workplaceId === workplaceId && ORDINARY_TYPES.includes(rotation.template.type),
  );
  return lastShift?.type ?? lastRotation?.template.type ?? 'Day';
}

/** Returns the active workplace of the last saved shift, else the first one, else undefined. */
export function getDefaultWorkplaceId(schedule) {
  const activeIds = listActiveWorkplaces(schedule).map((workplace) => workplace.id);
  const lastShift = schedule.shifts.findLast((shift) => activeIds.includes(shift.workplaceId));
  return lastShift?.workplaceId ?? activeIds[0];
}
