import { findById, groupBy } from '../records.js';

/** Returns undefined for a workplace that was lost to corruption. */
export function findWorkplace(schedule, workplaceId) {
  return findById(schedule.workplaces, workplaceId);
}

/** Returns all workplaces, archived ones included, or only the one with `workplaceId` if given. */
export function listWorkplaces(schedule, workplaceId) {
  return schedule.workplaces.filter((workplace) => !workplaceId || workplace.id === workplaceId);
}

/** An archived workplace was deleted with its shifts kept. It appears in no picker. */
export function listActiveWorkplaces(schedule, workplaceId) {
  return listWorkplaces(schedule, workplaceId).filter((workplace) => workplace.archivedAt === null);
}

/** Returns `{ workplaceId, lastShift, shiftCount, rotationCount }` per id without a workplace. */
export function listLostWorkplaces(schedule) {
  const knownIds = new Set(schedule.workplaces.map((workplace) => workplace.id));
  const groupOrphans = (records) =>
    groupBy(
      records.filter((record) => !knownIds.has(record.workplaceId)),
      (record) => record.workplaceId,
    );
  const shiftGroups = groupOrphans(schedule.shifts);
  const rotationGroups = groupOrphans(schedule.rotations);

  return [...new Set([...shiftGroups.keys(), ...rotationGroups.keys()])].map((workplaceId) => ({
    workplaceId,
    lastShift: shiftGroups.get(workplaceId)?.at(-1),
    shiftCount: shiftGroups.get(workplaceId)?.length ?? 0,
    rotationCount: rotationGroups.get(workplaceId)?.length ?? 0,
  }));
}
