import { addDays, getEarlierDate, getLaterDate } from '../dates.js';
import { getEventUid } from '../export/eventUid.js';
import { groupBy } from '../records.js';
import { listShiftsByPayDate } from '../shifts/listShifts.js';
import { isCancelled } from '../shifts/shiftStatus.js';
import { toEpochMinute } from '../times.js';

/** Covers a 25-hour shift whose stored offset is far from the device's. */
const SEARCH_MARGIN_DAYS = 3;

/** Equal for shifts and candidates with the same start and end, whatever their offsets. */
export function getTimesKey({ start, end }) {
  return `${toEpochMinute(start)}|${toEpochMinute(end)}`;
}

/** Returns the lookups that compare `candidates` with the workplace's stored and generated shifts. */
export function indexExistingShifts(schedule, workplaceId, candidates) {
  const candidatesByKey = new Map(candidates.map((candidate) => [candidate.key, candidate]));
  const shiftsByImportKey = groupBy(
    schedule.shifts.filter((shift) => candidatesByKey.has(shift.importKey)),
    (shift) => shift.importKey,
  );
  const isMovedByFile = (shift) => {
    const candidate = candidatesByKey.get(shift.importKey);
    return candidate !== undefined && !hasSameTiming(shift, candidate);
  };
  const nearbyShifts = listNearbyShifts(schedule, candidates);
  const shiftsByExportUid = new Map(nearbyShifts.map((shift) => [getEventUid(shift), shift]));
  const unmovedShifts = nearbyShifts.filter(
    (shift) => shift.workplaceId === workplaceId && !isMovedByFile(shift),
  );
  const shiftsByTimes = groupBy(unmovedShifts, getTimesKey);
  const isCancelledByFile = (shift) => Boolean(candidatesByKey.get(shift.importKey)?.isCancelled);
  const willBeCancelled = (shift) => isCancelled(shift) || isCancelledByFile(shift);

  return {
    /** A shift at another workplace counts only when unmoved, as two feeds can share UIDs. */
    findImportedShift(candidate) {
      const shifts = shiftsByImportKey.get(candidate.key) ?? [];
      return (
        shifts.find((shift) => shift.workplaceId === workplaceId) ??
        shifts.find((shift) => hasSameTiming(shift, candidate))
      );
    },
    /** Finds the unchanged shift, at any workplace, that Twelves exported as `candidate`. */
    findExportedShift(candidate) {
      const shift = shiftsByExportUid.get(candidate.key);
      return shift && hasSameTiming(shift, candidate) ? shift : undefined;
    },
    listShiftsWithTimes: (timestamps) => shiftsByTimes.get(getTimesKey(timestamps)) ?? [],
    isInFile: (shift) => candidatesByKey.has(shift.importKey),
    willBeCancelled,
    activeShifts: unmovedShifts.filter((shift) => !willBeCancelled(shift)),
  };
}

export function hasSameTiming(shift, candidate) {
  return candidate.isAllDay
    ? shift.start.startsWith(candidate.date)
    : getTimesKey(shift) === getTimesKey(candidate);
}

function listNearbyShifts(schedule, candidates) {
  if (candidates.length === 0) return [];
  const dates = candidates.map((candidate) => candidate.date);
  return listShiftsByPayDate(schedule, {
    startDate: addDays(dates.reduce(getEarlierDate), -SEARCH_MARGIN_DAYS),
    endDate: addDays(dates.reduce(getLaterDate), SEARCH_MARGIN_DAYS),
  });
}
