import { getWeekRange, toLocalDate } from '../dates.js';
import { removeById, upsertById } from '../records.js';
import { deleteRotation } from '../rotations/deleteRotation.js';
import { toLocalTimestamp } from '../times.js';
import { findWorkplace } from './workplaceQueries.js';
import { workplaceSchema } from './workplaceSchema.js';

const defaultFieldsSchema = workplaceSchema.omit({
  id: true,
  name: true,
  color: true,
  baseRate: true,
});

/** Returns a workplace with default terms. `fields` has at least id, name, color and baseRate. */
export function createWorkplace(fields, { now, weekStart }) {
  const defaults = defaultFieldsSchema.parse({
    periodAnchor: getWeekRange(toLocalDate(now), weekStart).startDate,
    createdAt: toLocalTimestamp(now),
  });
  return { ...defaults, ...fields };
}

export function saveWorkplace(schedule, workplace) {
  return { ...schedule, workplaces: upsertById(schedule.workplaces, workplace) };
}

/**
 * Deletes a workplace and its rotations. With `keepShifts`, the workplace is archived instead, so
 * that its stored shifts and its rotations' past shifts keep their name, colour and pay.
 */
export function deleteWorkplace(schedule, workplaceId, { keepShifts, now }) {
  const next = listRotations(schedule, workplaceId).reduce(
    (current, rotation) =>
      deleteRotation(current, rotation.id, {
        keepPastShifts: keepShifts,
        keepUpcomingOverrides: keepShifts,
        now,
      }),
    schedule,
  );
  if (keepShifts) {
    const workplace = findWorkplace(schedule, workplaceId);
    return saveWorkplace(next, { ...workplace, archivedAt: toLocalTimestamp(now) });
  }
  const isElsewhere = (record) => record.workplaceId !== workplaceId;
  return {
    ...next,
    workplaces: removeById(next.workplaces, workplaceId),
    shifts: next.shifts.filter(isElsewhere),
    payStubs: next.payStubs.filter(isElsewhere),
  };
}

/** Returns the number of shifts that deleting the workplace can keep, and of rotations it stops. */
export function countWorkplaceRecords(schedule, workplaceId, now) {
  const { shifts } = deleteWorkplace(schedule, workplaceId, { keepShifts: true, now });
  return {
    shiftCount: shifts.filter((shift) => shift.workplaceId === workplaceId).length,
    rotationCount: listRotations(schedule, workplaceId).length,
  };
}

/** Points every record of `sourceId`, a lost workplace, at the workplace `targetId`. */
export function reassignWorkplace(schedule, sourceId, targetId) {
  const reassignRecords = (records) =>
    records.map((record) =>
      record.workplaceId === sourceId ? { ...record, workplaceId: targetId } : record,
    );
  return {
    ...schedule,
    shifts: reassignRecords(schedule.shifts),
    rotations: reassignRecords(schedule.rotations),
    payStubs: reassignRecords(schedule.payStubs),
  };
}

function listRotations(schedule, workplaceId) {
  return schedule.rotations.filter((rotation) => rotation.workplaceId === workplaceId);
}
