import { expandRotation } from '../rotations/expandRotation.js';
import { listRemovedOccurrences } from '../rotations/removedOccurrences.js';
import { listShifts } from './listShifts.js';
import { deleteShift, isOverride, resetToRotation, saveShift } from './shiftEdits.js';
import { isCancelled } from './shiftStatus.js';
import { getLocalStartDate } from './shiftTiming.js';

const EDITABLE_FIELDS = [
  'customName',
  'note',
  'breakMin',
  'isExtra',
  'onCallRate',
  'bonus',
  'importKey',
];

/** Adds `shift` or removes its match. Returns `schedule` itself when the match has been edited. */
export function toggleShift(schedule, shift) {
  const match = findMatchingShift(schedule, shift);
  if (match) return hasEdits(match, shift) ? schedule : deleteShift(schedule, match);

  const date = getLocalStartDate(shift);
  const skippedShift = listRemovedOccurrences(schedule, date)
    .filter(({ movedToDate }) => movedToDate === null)
    .flatMap(({ rotation }) => expandRotation(rotation, { startDate: date, endDate: date }))
    .find((occurrence) => isMatch(occurrence, shift));
  return skippedShift
    ? resetToRotation(schedule, { rotationId: skippedShift.rotationId, date })
    : saveShift(schedule, shift);
}

/** Returns the existing shift with the workplace, type, start and end of `shift`, if any. */
export function findMatchingShift(schedule, shift) {
  const date = getLocalStartDate(shift);
  return listShifts(schedule, { startDate: date, endDate: date }).find((other) =>
    isMatch(other, shift),
  );
}

function isMatch(first, second) {
  return (
    first.workplaceId === second.workplaceId &&
    first.type === second.type &&
    Date.parse(first.start) === Date.parse(second.start) &&
    Date.parse(first.end) === Date.parse(second.end)
  );
}

function hasEdits(shift, plainShift) {
  return (
    EDITABLE_FIELDS.some((field) => shift[field] !== plainShift[field]) ||
    shift.premiumIds.length > 0 ||
    isCancelled(shift) ||
    isOverride(shift)
  );
}
