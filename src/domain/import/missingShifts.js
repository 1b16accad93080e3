import { addDays, isInRange } from '../dates.js';
import { sortShifts } from '../shifts/listShifts.js';
import { hasStarted } from '../shifts/shiftStatus.js';
import { getLocalStartDate } from '../shifts/shiftTiming.js';
import { parseImportKey } from './importCandidates.js';

/**
 * Returns the workplace's future imported shifts that lie within both `range` and the file's dates,
 * and are not among `matchedShiftIds`. A shift whose event is unreadable is not missing.
 */
export function listMissingShifts(
  schedule,
  calendar,
  { workplaceId, range, now, matchedShiftIds },
) {
  const { events, errors, fileRange } = calendar;
  if (!fileRange) return [];
  const eventKeys = new Set(events.map((event) => event.key));
  const unreadablePrefixes = new Set(errors.map(({ uid, title }) => getKeyPrefix(uid ?? title)));

  function isCoveredByFile(shift) {
    const { eventKey, partIndex } = parseImportKey(shift.importKey);
    if (eventKeys.has(eventKey)) return true;
    // Both ranges are of events' start dates, so a later part counts from its event's start.
    const date = addDays(getLocalStartDate(shift), -partIndex);
    return isInRange(date, range) && isInRange(date, fileRange);
  }

  return sortShifts(
    schedule.shifts.filter(
      (shift) =>
        shift.workplaceId === workplaceId &&
        shift.importKey !== null &&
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
