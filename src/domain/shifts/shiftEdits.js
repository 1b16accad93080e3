// Each function takes a schedule and a stored or generated shift, and returns the next schedule.
import isEqual from 'fast-deep-equal';
import { findById, removeById, upsertById } from '../records.js';
import { expandRotation, isGeneratedShift } from '../rotations/expandRotation.js';
import { changeShiftDate } from './shiftTemplates.js';

/**
 * Adds or replaces `shift`. A generated shift becomes a stored override with the same id, and an
 * override that equals its rotation's shift again is reset, so that it follows later rotation
 * edits.
 */
export function saveShift(schedule, shift) {
  if (isOverride(shift) && equalsOccurrence(schedule, shift)) {
    return resetToRotation(schedule, { rotationId: shift.rotationId, date: shift.overrideOf });
  }
  if (!isGeneratedShift(shift)) {
    return { ...schedule, shifts: upsertById(schedule.shifts, shift) };
  }
  const { occurrenceDate, ...fields } = shift;
  return {
    ...schedule,
    shifts: upsertById(schedule.shifts, { ...fields, overrideOf: occurrenceDate }),
    exceptions: upsertException(schedule.exceptions, {
      rotationId: shift.rotationId,
      date: occurrenceDate,
      action: 'replace',
      replacementShiftId: shift.id,
    }),
  };
}

function equalsOccurrence(schedule, override) {
  const date = override.overrideOf;
  const rotation = findById(schedule.rotations, override.rotationId);
  const [occurrence] = rotation ? expandRotation(rotation, { startDate: date, endDate: date }) : [];
  return isEqual(occurrence, { ...override, overrideOf: null, occurrenceDate: date });
}

/** Removes `shift`. For a generated shift or an override, the rotation then skips that day. */
export function deleteShift(schedule, shift) {
  const shifts = isGeneratedShift(shift) ? schedule.shifts : removeById(schedule.shifts, shift.id);
  const rotationDate = shift.occurrenceDate ?? shift.overrideOf;
  if (shift.rotationId === null || rotationDate === null) return { ...schedule, shifts };

  const exceptions = upsertException(schedule.exceptions, {
    rotationId: shift.rotationId,
    date: rotationDate,
    action: 'skip',
    replacementShiftId: null,
  });
  return { ...schedule, shifts, exceptions };
}

export function cancelShift(schedule, shift) {
  return saveShift(schedule, { ...shift, status: 'cancelled' });
}

/** Reverses `cancelShift`. A shift of type Cancelled has no type to return to and needs an edit. */
export function restoreShift(schedule, shift) {
  return saveShift(schedule, { ...shift, status: 'scheduled' });
}

export function moveShift(schedule, shift, date) {
  return saveShift(schedule, changeShiftDate(shift, date));
}

export function isOverride(shift) {
  return shift.rotationId !== null && shift.overrideOf !== null;
}

/** Removes the exception and any override for `date`, so that the rotation generates it again. */
export function resetToRotation(schedule, { rotationId, date }) {
  return {
    ...schedule,
    shifts: schedule.shifts.filter(
      (shift) => shift.rotationId !== rotationId || shift.overrideOf !== date,
    ),
    exceptions: removeException(schedule.exceptions, { rotationId, date }),
  };
}

function removeException(exceptions, { rotationId, date }) {
  return exceptions.filter(
    (exception) => exception.rotationId !== rotationId || exception.date !== date,
  );
}

function upsertException(exceptions, exception) {
  return [...removeException(exceptions, exception), exception];
}
