import { addDays, countDaysBetween, toLocalDate } from '../dates.js';
import { Decimal } from '../money.js';
import { getStoredTerms } from '../pay/payTerms.js';
import { getRotationStartDate } from '../rotations/expandRotation.js';
import { hasStarted } from '../shifts/shiftStatus.js';
import { copyTermEdits, haveDifferentTerms, pickTerms } from './termEdits.js';

const SETUP_DAY_COUNT = 45;

/** Whether a change of terms could alter the pay of a shift that has started by `now`. */
export function hasPastShifts(schedule, workplaceId, now) {
  return (
    schedule.shifts.some((shift) => shift.workplaceId === workplaceId && hasStarted(shift, now)) ||
    schedule.rotations.some(
      (rotation) =>
        rotation.workplaceId === workplaceId && getRotationStartDate(rotation) <= toLocalDate(now),
    )
  );
}

/**
 * Whether an edit looks like finishing the set-up of a new workplace, not like a raise: the base
 * rate is the same, there is no history, and the workplace is at most `SETUP_DAY_COUNT` days old.
 */
export function isInitialSetup(original, edited, today) {
  return (
    new Decimal(original.baseRate).equals(edited.baseRate) &&
    edited.previousTerms.length === 0 &&
    countDaysBetween(toLocalDate(original.createdAt), today) <= SETUP_DAY_COUNT
  );
}

/** Returns the first date of the terms at `termsIndex` (default: current), or null if unbounded. */
export function getTermsStartDate({ previousTerms }, termsIndex = previousTerms.length) {
  return termsIndex === 0 ? null : addDays(previousTerms[termsIndex - 1].effectiveEndDate, 1);
}

/**
 * Returns `edited` with the terms in which it differs from `original` applied from `effectiveDate`,
 * or to all dates when that is null. Every other term keeps its history.
 */
export function applyTermsChange(original, edited, effectiveDate) {
  const isAffected = (entry) => effectiveDate === null || entry.effectiveEndDate >= effectiveDate;
  const entries = edited.previousTerms.filter((entry) => !isAffected(entry));

  if (effectiveDate !== null) {
    const effectiveEndDate = addDays(effectiveDate, -1);
    const unchanged = { ...original, previousTerms: edited.previousTerms };
    const lastTerms = pickTerms(getStoredTerms(unchanged, effectiveEndDate));
    entries.push({ effectiveEndDate, ...lastTerms });
  }
  entries.push(
    ...edited.previousTerms
      .filter(isAffected)
      .map((entry) => copyTermEdits(entry, { before: original, after: edited })),
  );

  // An entry that equals its successor is redundant.
  const previousTerms = entries.filter((entry, index) =>
    haveDifferentTerms(entry, entries[index + 1] ?? edited),
  );
  return { ...edited, previousTerms };
}

/** Removes the entry at `termsIndex`; the terms that follow it then cover its dates. */
export function removePreviousTerms(workplace, termsIndex) {
  const previousTerms = workplace.previousTerms.filter((_, index) => index !== termsIndex);
  return { ...workplace, previousTerms };
}

/** Removes the latest change; the last entry of `previousTerms` becomes the current terms. */
export function removeLatestTerms(workplace) {
  return {
    ...workplace,
    ...pickTerms(workplace.previousTerms.at(-1)),
    previousTerms: workplace.previousTerms.slice(0, -1),
  };
}
