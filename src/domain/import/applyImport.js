import { isGeneratedShift } from '../rotations/expandRotation.js';
import { deleteShift, saveShift } from '../shifts/shiftEdits.js';
import { shiftSchema } from '../shifts/shiftSchema.js';
import { getValidBreakMinutes } from './candidateActions.js';
import { toCustomName } from './eventTitles.js';
import { createLink, saveLinks } from './importLinks.js';

/**
 * Returns `schedule` with `items`, a result of `listItemsToApply`, applied. `options` is
 * `{ workplaceId, breakMin, onCallRate, createId }`. It applies to new shifts, and its break and
 * rate also to shifts that change to or from On-Call.
 */
export function applyImport(schedule, items, options) {
  const linkedSchedule = saveLinks(
    schedule,
    items.filter((item) => item.link),
  );
  const addedShifts = items
    .filter((item) => item.action === 'add')
    .map((item) => createImportedShift(item, options));
  const updatedShifts = items
    .filter((item) => item.previousShift)
    .map((item) => createUpdatedShift(item, options));
  const removedShifts = items.filter((item) => item.action === 'remove').map((item) => item.shift);

  // `saveShift` and `deleteShift` copy the collection, so stored shifts change in one pass instead.
  const updatesById = new Map(updatedShifts.map((shift) => [shift.id, shift]));
  const removedIds = new Set(removedShifts.map((shift) => shift.id));
  const keptShifts = linkedSchedule.shifts
    .filter((shift) => !removedIds.has(shift.id))
    .map((shift) => updatesById.get(shift.id) ?? shift);
  const updatedSchedule = updatedShifts
    .filter(isGeneratedShift)
    .reduce(saveShift, { ...linkedSchedule, shifts: [...keptShifts, ...addedShifts] });
  return removedShifts
    .filter((shift) => shift.rotationId !== null)
    .reduce(deleteShift, updatedSchedule);
}

function createImportedShift({ candidate, shift }, options) {
  return shiftSchema.parse({
    ...shift,
    id: options.createId(),
    workplaceId: options.workplaceId,
    customName: toCustomName(candidate),
    ...getPayFields(shift, options),
    ...createLink(candidate),
  });
}

function createUpdatedShift({ shift, previousShift }, options) {
  return isOnCall(shift) === isOnCall(previousShift)
    ? shift
    : { ...shift, ...getPayFields(shift, options) };
}

function getPayFields(shift, { breakMin, onCallRate }) {
  return isOnCall(shift)
    ? { breakMin: 0, onCallRate }
    : { breakMin: getValidBreakMinutes(breakMin, shift), onCallRate: null };
}

function isOnCall(shift) {
  return shift.type === 'OnCall';
}
