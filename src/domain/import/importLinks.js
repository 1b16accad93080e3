// A "link" is the `{ importKey, importTag }` that ties a shift to a calendar event. A stored shift
// has these fields itself. A generated shift's link is in its rotation's `importLinks`, so that the
// day needs no override and still follows the rotation.
import {
  getOccurrenceKey,
  isGeneratedShift,
  listGeneratedShifts,
} from '../rotations/expandRotation.js';

export function createLink(candidate) {
  return { importKey: candidate.key, importTag: candidate.tag };
}

/** Returns the stored and generated shifts that have a link, each with the link's fields. */
export function listLinkedShifts(schedule) {
  const linksByShiftId = new Map();
  const generatedShifts = [];
  for (const rotation of schedule.rotations) {
    for (const { date, ...link } of rotation.importLinks) {
      linksByShiftId.set(getOccurrenceKey(rotation.id, date), link);
      generatedShifts.push(
        ...listGeneratedShifts(schedule, rotation, { startDate: date, endDate: date }),
      );
    }
  }
  // An override has the id of the generated shift that it replaces, so it inherits that link.
  return [...schedule.shifts, ...generatedShifts]
    .filter((shift) => shift.importKey !== null || linksByShiftId.has(shift.id))
    .map((shift) => (shift.importKey ? shift : { ...shift, ...linksByShiftId.get(shift.id) }));
}

/** Returns `schedule` with the `link` of each of the plan's `items` saved for its `shift`. */
export function saveLinks(schedule, items) {
  if (items.length === 0) return schedule;
  const linksByShiftId = new Map(items.map(({ shift, link }) => [shift.id, link]));
  return {
    ...schedule,
    shifts: schedule.shifts.map((shift) =>
      linksByShiftId.has(shift.id) ? { ...shift, ...linksByShiftId.get(shift.id) } : shift,
    ),
    rotations: schedule.rotations.map((rotation) => saveRotationLinks(rotation, items)),
  };
}

function saveRotationLinks(rotation, items) {
  const newLinks = items
    .filter(({ shift }) => isGeneratedShift(shift) && shift.rotationId === rotation.id)
    .map(({ shift, link }) => ({ date: shift.occurrenceDate, ...link }));
  if (newLinks.length === 0) return rotation;
  const linksByDate = new Map(
    [...rotation.importLinks, ...newLinks].map((link) => [link.date, link]),
  );
  return { ...rotation, importLinks: [...linksByDate.values()] };
}
