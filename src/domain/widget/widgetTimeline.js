import { addDays, toDateObject, toLocalDate } from '../dates.js';
import { memoizeByIdentity } from '../records.js';
import { listShifts, sortShifts } from '../shifts/listShifts.js';
import { hasEnded, isOnDuty } from '../shifts/shiftStatus.js';
import { getLocalStartDate } from '../shifts/shiftTiming.js';
import { DEFAULT_TYPE_COLORS } from '../shifts/shiftTypes.js';
import { listUpcomingShifts } from '../shifts/upcomingShifts.js';
import { toLocalTimestamp } from '../times.js';
import { findWorkplace } from '../workplaces/workplaceQueries.js';

export const WIDGET_SHIFT_COUNT = 3;
const TIMELINE_DAY_COUNT = 60;
/** WidgetKit renders all entries at once, in limited memory. This allows two shifts every day. */
export const MAX_TIMELINE_ENTRY_COUNT = 310;

/** Returns the WidgetSnapshot `{ generatedAt, next }` at `now`, in epoch milliseconds. */
export function createWidgetSnapshot(schedule, now) {
  const shifts = listUpcomingShifts(schedule, now, WIDGET_SHIFT_COUNT);
  return {
    generatedAt: toLocalTimestamp(now),
    next: shifts.map((shift) => createSnapshotItem(schedule, shift)),
  };
}

/**
 * Returns an entry `{ startInstant, next, isExpired }` for `now` and for each instant of the next
 * 60 days at which the widget's content changes. If shifts remain after that, the last entry is
 * expired: it asks the user to open the app, in place of showing shifts that are out of date.
 */
export function createWidgetTimeline(schedule, now) {
  const endInstant = getMidnight(addDays(toLocalDate(now), TIMELINE_DAY_COUNT + 1));
  const shifts = listTimelineShifts(schedule, now, endInstant);
  const instants = listEntryInstants(shifts, now, endInstant);
  const expiryInstant = instants[MAX_TIMELINE_ENTRY_COUNT - 1] ?? endInstant;
  const getSnapshotItem = memoizeByIdentity((shift) => createSnapshotItem(schedule, shift));
  const getEndInstant = memoizeByIdentity((shift) => Date.parse(shift.end));

  const entries = instants
    .filter((startInstant) => startInstant < expiryInstant)
    .map((startInstant) => ({
      startInstant,
      next: shifts
        .filter((shift) => getEndInstant(shift) > startInstant)
        .slice(0, WIDGET_SHIFT_COUNT)
        .map(getSnapshotItem),
      isExpired: false,
    }));

  if (entries.at(-1).next.length === 0) return entries;
  return [...entries, { startInstant: expiryInstant, next: [], isExpired: true }];
}

/** Returns the entry in effect at `now`, or the first one if the clock was set back. */
export function findTimelineEntry(entries, now) {
  return entries.findLast((entry) => entry.startInstant <= now) ?? entries[0];
}

/** The workplace's fields are null when it was lost to corruption. */
function createSnapshotItem(schedule, { start, end, type, customName, workplaceId }) {
  const workplace = findWorkplace(schedule, workplaceId);
  return {
    start,
    end,
    type,
    customName,
    color: (workplace?.typeColors ?? DEFAULT_TYPE_COLORS)[type],
    workplaceName: workplace?.name ?? null,
    workplaceColor: workplace?.color ?? null,
  };
}

/** Returns every shift that the widget shows at some instant from `now` to `endInstant`. */
function listTimelineShifts(schedule, now, endInstant) {
  const range = { startDate: addDays(toLocalDate(now), -2), endDate: toLocalDate(endInstant) };
  const endingShifts = listShifts(schedule, range).filter(
    (shift) => isOnDuty(shift) && !hasEnded(shift, now) && hasEnded(shift, endInstant),
  );
  const laterShifts = listUpcomingShifts(schedule, endInstant, WIDGET_SHIFT_COUNT);
  return sortShifts([...endingShifts, ...laterShifts]);
}

function listEntryInstants(shifts, now, endInstant) {
  return [...new Set([now, ...shifts.flatMap(listChangeInstants)])]
    .filter((instant) => instant >= now && instant < endInstant)
    .sort((first, second) => first - second);
}

/** Returns when `shift` becomes tomorrow's, today's, the current one, and over. */
function listChangeInstants(shift) {
  const date = getLocalStartDate(shift);
  return [
    getMidnight(addDays(date, -1)),
    getMidnight(date),
    Date.parse(shift.start),
    Date.parse(shift.end),
  ];
}

function getMidnight(date) {
  return toDateObject(date, '00:00').getTime();
}
