import { changeShiftDate, createShiftFromTemplate } from '../shifts/shiftTemplates.js';
import { hasEnded, isCancelled } from '../shifts/shiftStatus.js';
import { getElapsedMinutes } from '../shifts/shiftTiming.js';
import { suggestsTimeOff } from './eventTitles.js';
import { getTimesKey, hasSameTiming } from './existingShifts.js';

const TIME_OF_DAY_TYPES = ['Day', 'Night'];

/**
 * Returns `{ action, shift, previousShift, warning }` for `candidate`; see `createImportPlan`.
 * `choice` is its group's `{ type }` or `{ template }`, if any.
 */
export function planCandidate(candidate, choice, { existing, activeTimesKeys, now }) {
  const importedShift =
    existing.findImportedShift(candidate) ?? existing.findExportedShift(candidate);
  if (importedShift && hasSameTiming(importedShift, candidate)) {
    return planUpdate(importedShift, importedShift, candidate, now);
  }

  const draft = importedShift
    ? moveToCandidate(importedShift, candidate)
    : createDraft(candidate, choice);
  if (!draft) return { action: 'unmapped' };

  const equalShifts = existing.listShiftsWithTimes(draft);
  const equalShift = equalShifts.find(
    (shift) => existing.willBeCancelled(shift) === candidate.isCancelled,
  );
  if (equalShift) return { action: 'existing', shift: equalShift };
  if (importedShift) return planUpdate(importedShift, draft, candidate, now);

  const unlinkedShift = equalShifts.find((shift) => !existing.isInFile(shift));
  if (!unlinkedShift) {
    return { action: 'add', shift: draft, warning: findWarning(candidate, choice) };
  }
  const isReissued = candidate.isCancelled && activeTimesKeys.has(getTimesKey(candidate));
  return isReissued
    ? { action: 'existing', shift: unlinkedShift }
    : planUpdate(unlinkedShift, unlinkedShift, candidate, now);
}

function createDraft(candidate, choice) {
  const status = getStatus(candidate);
  if (!candidate.isAllDay) {
    const { start, end, guessedType } = candidate;
    return { type: choice?.type ?? guessedType, start, end, status };
  }
  if (!choice) return null;
  const { type, start, end } = createShiftFromTemplate(choice.template, { date: candidate.date });
  return { type, start, end, status };
}

function getStatus(candidate) {
  return candidate.isCancelled ? 'cancelled' : 'scheduled';
}

/** A chosen or declared type confirms that the event is a shift. */
function findWarning({ title, declaredType, guessedType, partCount }, choice) {
  if (choice || declaredType) return undefined;
  if (suggestsTimeOff(title)) return 'timeOff';
  return partCount > 1 && guessedType !== 'OnCall' ? 'severalDays' : undefined;
}

function moveToCandidate(shift, candidate) {
  if (candidate.isAllDay) return changeShiftDate(shift, candidate.date);
  const { start, end, guessedType } = candidate;
  const followsTimes = [shift.type, guessedType].every((type) => TIME_OF_DAY_TYPES.includes(type));
  return {
    ...shift,
    start,
    end,
    type: followsTimes ? guessedType : shift.type,
    breakMin: getValidBreakMinutes(shift.breakMin, candidate),
  };
}

/** Returns `breakMin`, or 0 when it would leave no paid time between the `timestamps`. */
export function getValidBreakMinutes(breakMin, timestamps) {
  return breakMin < getElapsedMinutes(timestamps) ? breakMin : 0;
}

function planUpdate(previousShift, movedShift, candidate, now) {
  if (candidate.isCancelled !== isCancelled(previousShift)) {
    const type = movedShift.type === 'Cancelled' ? candidate.guessedType : movedShift.type;
    const shift = { ...movedShift, type, status: getStatus(candidate) };
    return candidate.isCancelled
      ? { action: 'cancel', shift, previousShift }
      : { action: 'restore', shift, previousShift, warning: 'cancelledHere' };
  }
  if (movedShift === previousShift) return { action: 'existing', shift: previousShift };

  // A finished shift may hold the hours that the user really worked, which the file does not know.
  const warning = hasEnded(previousShift, now) ? 'worked' : undefined;
  return { action: 'move', shift: movedShift, previousShift, warning };
}
