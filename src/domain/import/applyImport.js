import { isGeneratedShift } from '../rotations/expandRotation.js';
import { saveShift } from '../shifts/shiftEdits.js';
import { shiftSchema } from '../shifts/shiftSchema.js';
import { getValidBreakMinutes } from './candidateActions.js';
import { toCustomName } from './eventTitles.js';

/**
 * Returns `schedule` with the plan's selected `items` applied. `options` is `{ workplaceId,
 * breakMin, onCallRate, createId }`, and applies to new shifts only.
 */
export function applyImport(schedule, items, options) {
  const addedShifts = items
    .filter((item) => item.action === 'add')
    .map((item) => createImportedShift(item, options));
  const updatedShifts = items.filter((item) => item.previousShift).map((item) => item.shift);
  const updatesById = new Map(updatedShifts.map((shift) => [shift.id, shift]));
  const removedIds = new Set(
    items.filter((item) => item.action === 'remove').map((item) => item.shift.id),
  );

  // `saveShift` copies the collection, so stored shifts are changed in one pass instead.
  const keptShifts = schedule.shifts
    .filter((shift) => !removedIds.has(shift.id))
    .map((shift) => updatesById.get(shift.id) ?? shift);
  return updatedShifts
    .filter(isGeneratedShift)
    .reduce(saveShift, { ...schedule, shifts: [...keptShifts, ...addedShifts] });
}

function createImportedShift(
  { candidate, shift },
  { workplaceId, breakMin, onCallRate, createId },
) {
  const isOnCall = shift.type === 'OnCall';
  return shiftSchema.parse({
    ...shift,
    id: createId(),
    workplaceId,
    customName: toCustomName(candidate),
    breakMin: isOnCall ? 0 : getValidBreakMinutes(breakMin, shift),
    onCallRate: isOnCall ? onCallRate : null,
    importKey: candidate.key,
  });
}
