import isEqual from 'fast-deep-equal';
import { findById, upsertById } from '../records.js';
import { PAY_TERM_NAMES } from './workplaceSchema.js';

/** The terms of a group have meaning only together, so an edit to one copies all of them. */
const TERM_GROUPS = [
  ['nightDiffKind', 'nightDiff'],
  ['nightStart', 'nightEnd'],
];

export function pickTerms(record) {
  return Object.fromEntries(PAY_TERM_NAMES.map((name) => [name, record[name]]));
}

export function haveDifferentTerms(firstTerms, secondTerms) {
  return !isEqual(pickTerms(firstTerms), pickTerms(secondTerms));
}

/** Returns `target` with the edits that turn the terms `before` into `after`, and no others. */
export function copyTermEdits(target, { before, after }) {
  const editedNames = PAY_TERM_NAMES.filter((name) => !isEqual(before[name], after[name])).flatMap(
    (name) => TERM_GROUPS.find((group) => group.includes(name)) ?? name,
  );
  return {
    ...target,
    ...Object.fromEntries(editedNames.map((name) => [name, after[name]])),
    differentials: copyRecordEdits(target.differentials, before.differentials, after.differentials),
    premiums: copyRecordEdits(target.premiums, before.premiums, after.premiums),
    holidays: copyValueEdits(target.holidays, before.holidays, after.holidays),
  };
}

function copyRecordEdits(records, before, after) {
  const keptRecords = records.filter(({ id }) => findById(after, id) || !findById(before, id));
  return after
    .filter((record) => !isEqual(record, findById(before, record.id)))
    .reduce((result, record) => upsertById(result, record), keptRecords);
}

function copyValueEdits(values, before, after) {
  if (isEqual(values, before)) return after;
  const keptValues = values.filter((value) => after.includes(value) || !before.includes(value));
  const addedValues = after.filter((value) => !before.includes(value) && !values.includes(value));
  return [...keptValues, ...addedValues];
}
