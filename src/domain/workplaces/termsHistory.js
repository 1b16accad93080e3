import isEqual from 'fast-deep-equal';
import { addDays, toLocalDate } from '../dates.js';
import { getStoredTerms } from '../pay/payTerms.js';
import { getRotationStartDate } from '../rotations/expandRotation.js';
import { hasStarted } from '../shifts/shiftStatus.js';
import { PAY_TERM_NAMES } from './workplaceSchema.js';

function pickFields(record, names) {
  return Object.fromEntries(names.map((name) => [name, record[name]]));
}

function listChangedTermNames(firstTerms, secondTerms) {
  return PAY_TERM_NAMES.filter((name) => !isEqual(firstTerms[name], secondTerms[name]));
}

export function haveDifferentTerms(firstTerms, secondTerms) {
  return listChangedTermNames(firstTerms, secondTerms).length > 0;
}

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

/** Returns the first date of the terms at `termsIndex` (default: current), or null if unbounded. */
export function getTermsStartDate({ previousTerms }, termsIndex = previousTerms.length) {
  return termsIndex === 0 ? null : addDays(previousTerms[termsIndex - 1].effectiveEndDate, 1);
}

/**
 * Returns `edited` with the terms in which it differs from `original` applied from `effectiveDate`,
 * or to all dates when that is null. Every other term keeps its history.
 */
export function applyTermsChange(original, edited, effectiveDate) {
  const changedTerms = pickFields(edited, listChangedTermNames(original, edited));
  const isAffected = (entry) => effectiveDate === null || entry.effectiveEndDate >= effectiveDate;
  const entries = edited.previousTerms.filter((entry) => !isAffected(entry));

  if (effectiveDate !== null) {
    const effectiveEndDate = addDays(effectiveDate, -1);
    const unchanged = { ...original, previousTerms: edited.previousTerms };
    const lastTerms = pickFields(getStoredTerms(unchanged, effectiveEndDate), PAY_TERM_NAMES);
    entries.push({ effectiveEndDate, ...lastTerms });
  }
  entries.push(
    ...edited.previousTerms.filter(isAffected).map((entry) => ({ ...entry, ...changedTerms })),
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
    ...pickFields(workplace.previousTerms.at(-1), PAY_TERM_NAMES),
    previousTerms: workplace.previousTerms.slice(0, -1),
  };
}
