import { COLLECTION_NAMES, COLLECTIONS } from './scheduleSchema.js';

/**
 * Undoes the change from schedule `before` to schedule `after` in `schedule`. Only records that
 * the change added, replaced or removed are affected, so later edits to other records stay.
 */
export function revertChange(schedule, { before, after }) {
  const reverted = { ...schedule };
  for (const name of COLLECTION_NAMES) {
    if (before[name] === after[name]) continue;
    reverted[name] =
      schedule[name] === after[name]
        ? before[name]
        : revertRecords(schedule[name], before[name], after[name], COLLECTIONS[name].getKey);
  }
  return reverted;
}

function revertRecords(currentRecords, recordsBefore, recordsAfter, getKey) {
  const removedRecords = subtractRecords(recordsBefore, recordsAfter);
  const addedRecords = subtractRecords(recordsAfter, recordsBefore);
  const changedKeys = new Set([...removedRecords, ...addedRecords].map(getKey));
  const unaffectedRecords = currentRecords.filter((record) => !changedKeys.has(getKey(record)));
  return [...unaffectedRecords, ...removedRecords];
}

function subtractRecords(records, excludedRecords) {
  const excluded = new Set(excludedRecords);
  return records.filter((record) => !excluded.has(record));
}
