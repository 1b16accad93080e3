import { addDays, getEarlierDate, getLaterDate } from '../dates.js';
import { groupBy } from '../records.js';
import { listShiftsByPayDate } from '../shifts/listShifts.js';
import { isCancelled } from '../shifts/shiftStatus.js';
import { matchCandidates } from './eventMatches.js';
import { getTimesKey, hasSameTiming } from './importCandidates.js';
import { listLinkedShifts } from './importLinks.js';

/** Covers a 25-hour shift whose stored offset is far from the device's. */
const SEARCH_MARGIN_DAYS = 3;

/**
 * Returns the lookups that compare `candidates` with the workplace's stored and generated shifts.
 */
export function indexExistingShifts(schedule, candidates, { workplaceId, fileRange }) {
  const nearbyShifts = listNearbyShifts(schedule, candidates);
  const linkedShifts = listLinkedShifts(schedule);
  const matchesByKey = matchCandidates(candidates, {
    linkedShifts,
    exportableShifts: [...schedule.shifts, ...nearbyShifts],
    workplaceId,
    fileRange,
  });
  const matchesByShiftId = new Map(
    Array.from(matchesByKey.values(), (match) => [match.shift.id, match]),
  );
  const isMovedByFile = (shift) => {
    const match = matchesByShiftId.get(shift.id);
    return match?.isMoved && !hasSameTiming(shift, match.candidate);
  };
  const unmovedShifts = nearbyShifts.filter(
    (shift) => shift.workplaceId === workplaceId && !isMovedByFile(shift),
  );
  const shiftsByTimes = groupBy(unmovedShifts, getTimesKey);
  const isCancelledByFile = (shift) => {
    const match = matchesByShiftId.get(shift.id);
    return Boolean(match?.isChanged && match.candidate.isCancelled);
  };
  const willBeCancelled = (shift) => isCancelled(shift) || isCancelledByFile(shift);

  return {
    findMatch: (key) => matchesByKey.get(key),
    listShiftsWithTimes: (timestamps) => shiftsByTimes.get(getTimesKey(timestamps)) ?? [],
    isInFile: (shift) => matchesByShiftId.has(shift.id),
    willBeCancelled,
    activeShifts: unmovedShifts.filter((shift) => !willBeCancelled(shift)),
    linkedShifts: linkedShifts.filter((shift) => shift.workplaceId === workplaceId),
  };
}

function listNearbyShifts(schedule, candidates) {
  if (candidates.length === 0) return [];
  const dates = candidates.map((candidate) => candidate.date);
  return listShiftsByPayDate(schedule, {
    startDate: addDays(dates.reduce(getEarlierDate), -SEARCH_MARGIN_DAYS),
    endDate: addDays(dates.reduce(getLaterDate), SEARCH_MARGIN_DAYS),
  });
}
