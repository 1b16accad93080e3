import { countDaysBetween, isInRange } from '../dates.js';
import { getEventUid } from '../export/eventUid.js';
import { groupBy } from '../records.js';
import { getPayDate } from '../shifts/shiftTiming.js';
import { hasSameTiming } from './importCandidates.js';
import { createLink } from './importLinks.js';
import { getEventChanges } from './importTag.js';

/** Under a week, so that the same weekday of a weekly feed's next file is not a move. */
const MAX_NEARBY_MOVE_DAYS = 6;

/**
 * Finds the shift of each candidate by its key, whatever its times. Returns a Map from the key to
 * `{ candidate, shift, link, isChanged, isMoved, isRetitled }`. A match with one of the
 * `exportableShifts` has only the first two fields: an export is never newer than its shift.
 */
export function matchCandidates(
  candidates,
  { linkedShifts, exportableShifts, workplaceId, fileRange },
) {
  const shiftsByExportUid = new Map(exportableShifts.map((shift) => [getEventUid(shift), shift]));
  const shiftsByImportKey = groupBy(linkedShifts, (shift) => shift.importKey);
  const listShiftsWithKey = ({ key }) => shiftsByImportKey.get(key) ?? [];
  const listWorkplaceShifts = (candidate) =>
    listShiftsWithKey(candidate).filter((shift) => shift.workplaceId === workplaceId);

  // Some feeds restart their UIDs in each file. An unchanged event shows that this one does not.
  const hasStableUids =
    candidates.every((candidate) => listWorkplaceShifts(candidate).length <= 1) &&
    candidates.some((candidate) => listWorkplaceShifts(candidate)[0]?.importTag === candidate.tag);

  function findLinkedShift(candidate) {
    const [nearestShift] = listWorkplaceShifts(candidate)
      .filter((shift) => hasStableUids || !isFromOtherPeriod(shift, candidate, fileRange))
      .sort(
        (first, second) => countDaysApart(first, candidate) - countDaysApart(second, candidate),
      );
    // A shift at another workplace counts only when unmoved, as two feeds can share UIDs.
    return (
      nearestShift ?? listShiftsWithKey(candidate).find((shift) => hasSameTiming(shift, candidate))
    );
  }

  function findMatch(candidate) {
    const exportedShift = shiftsByExportUid.get(candidate.key);
    if (exportedShift) return { candidate, shift: exportedShift };
    const shift = findLinkedShift(candidate);
    if (!shift) return undefined;
    const changes = getEventChanges(shift, candidate);
    // An all-day event's title selects its shift, so a new title has to be mapped again.
    if (candidate.isAllDay && changes.isRetitled && !candidate.isCancelled) return undefined;
    return { candidate, shift, link: createLink(candidate), ...changes };
  }

  const matches = candidates.map(findMatch).filter(Boolean);
  return new Map(matches.map((match) => [match.candidate.key, match]));
}

function isFromOtherPeriod(shift, candidate, fileRange) {
  return (
    getEventChanges(shift, candidate).isMoved &&
    !isInRange(getPayDate(shift), fileRange) &&
    countDaysApart(shift, candidate) > MAX_NEARBY_MOVE_DAYS
  );
}

function countDaysApart(shift, candidate) {
  return Math.abs(countDaysBetween(getPayDate(shift), candidate.date));
}
