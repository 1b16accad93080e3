import { addDays, isInRange } from '../dates.js';
import { sortShifts } from '../shifts/listShifts.js';
import { hasStarted } from '../shifts/shiftStatus.js';
import { getLocalStartDate } from '../shifts/shiftTiming.js';
import { parseImportKey } from './importCandidates.js';

/**
 * Returns the workplace's future linked shifts that lie within both `range` and the file's dates,
 * and are not among `matchedShiftIds`. A shift whose event is unreadable is not missing.
 */
export function listMissingShifts(existing, calendar, { range, now, matchedShiftIds }) {
  const { errors, fileRange } = calendar;
  if (!fileRange) return [];
  const unreadablePrefixes = new Set(errors.map(({ uid, title }) => getKeyPrefix(uid ?? title)));

  function isCoveredByFile(shift) {
    const { eventKey, partIndex } = parseImportKey(shift.importKey);
    if (existing.isInFile(shift) || (partIndex > 0 && existing.findMatch(eventKey))) return true;
    // Both ranges are of events' start dates, so a later part counts from its event's start.
    const date = addDays(getLocalStartDate(shift), -partIndex);
    return isInRange(date, range) && isInRange(date, fileRange);
  }

  return sortShifts(
    existing.linkedShifts.filter(
      (shift) =>
        !matchedShiftIds.has(shift.id) &&
        !hasStarted(shift, now) &&
        !unreadablePrefixes.has(getKeyPrefix(shift.importKey)) &&
        isCoveredByFile(shift),
    ),
  );
}

/** A key starts with the event's UID, or with its title when it has none. */
function getKeyPrefix(key) {
  return key.split('|', 1)[0];
}
