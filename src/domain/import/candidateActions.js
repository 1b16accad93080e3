import { changeShiftDate, createShiftFromTemplate } from '../shifts/shiftTemplates.js';
import { hasEnded, isCancelled } from '../shifts/shiftStatus.js';
import { getElapsedMinutes } from '../shifts/shiftTiming.js';
import { getTypeCategory, toCustomName } from './eventTitles.js';
import { getTimesKey, hasSameTiming } from './importCandidates.js';
import { createLink } from './importLinks.js';

const TIME_OF_DAY_TYPES = ['Day', 'Night'];

/**
 * Returns `{ action, shift, previousShift, link, warning }` for `candidate`; see
 * `createImportPlan`. `choice` is its group's `{ type }` or `{ template }`, if any.
 */
export function planCandidate(candidate, choice, { existing, activeTimesKeys, now }) {
  const match = existing.findMatch(candidate.key);
  if (match && hasSameTiming(match.shift, candidate)) return planUpdate(match, now);

  const draft = match ? moveToCandidate(match.shift, candidate) : createDraft(candidate, choice);
  if (!draft) return { action: 'unmapped' };

  const link = createLink(candidate);
  const equalShifts = existing.listShiftsWithTimes(draft);
  const equalShift = equalShifts.find(
    (shift) => existing.willBeCancelled(shift) === candidate.isCancelled,
  );
  if (equalShift) return planExisting(equalShift, existing.isInFile(equalShift) ? undefined : link);
  if (match) return planUpdate(match, now);

  const unlinkedShift = equalShifts.find((shift) => !existing.isInFile(shift));
  if (!unlinkedShift) {
    return { action: 'add', shift: draft, warning: findWarning(candidate, choice) };
  }
  const isReissued = candidate.isCancelled && activeTimesKeys.has(getTimesKey(candidate));
  return isReissued
    ? planExisting(unlinkedShift)
    : planUpdate({ candidate, shift: unlinkedShift, link, isChanged: true }, now);
}

function planExisting(shift, link) {
  return { action: 'existing', shift, link };
}

/** `match` is a value of `matchCandidates`. */
function planUpdate(match, now) {
  const { candidate, shift: previousShift, link, isChanged, isMoved, isRetitled } = match;
  // An event that changed only in title or status leaves the times that the user edited.
  const needsMove = !hasSameTiming(previousShift, candidate) && (isMoved || !isChanged);
  const movedShift = needsMove ? moveToCandidate(previousShift, candidate) : previousShift;
  const needsRetitle = isRetitled && needsOtherType(previousShift, candidate);
  const shift = { ...movedShift, ...(needsRetitle && getTitleFields(candidate)), ...link };
  const editWarning = isChanged ? undefined : 'editedHere';

  const isTimeOff = candidate.category === 'timeOff';
  if (!isCancelled(previousShift) && (candidate.isCancelled || (isRetitled && isTimeOff))) {
    const cancelledShift = { ...shift, status: 'cancelled' };
    return { action: 'cancel', shift: cancelledShift, previousShift, warning: editWarning };
  }
  if (isCancelled(previousShift) && !candidate.isCancelled && !isTimeOff) {
    const type = shift.type === 'Cancelled' ? candidate.guessedType : shift.type;
    const restoredShift = { ...shift, type, status: 'scheduled' };
    return { action: 'restore', shift: restoredShift, previousShift, warning: 'cancelledHere' };
  }
  if (!needsMove && !needsRetitle) return planExisting(previousShift, isChanged ? link : undefined);

  // A finished shift may hold the hours that the user really worked, which the file does not know.
  const warning = hasEnded(previousShift, now) ? 'worked' : editWarning;
  return { action: needsMove ? 'move' : 'retitle', shift, previousShift, warning };
}

function needsOtherType(shift, candidate) {
  if (candidate.isCancelled || candidate.category === 'timeOff') return false;
  return candidate.category !== getTypeCategory(shift.type);
}

function getTitleFields(candidate) {
  return { type: candidate.guessedType, customName: toCustomName(candidate) };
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
function findWarning({ category, declaredType, guessedType, partCount }, choice) {
  if (choice || declaredType) return undefined;
  if (category === 'timeOff') return 'timeOff';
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
