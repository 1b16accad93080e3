import { groupBy, memoizeByIdentity } from '../records.js';
import { hasEnded, isCancelled } from '../shifts/shiftStatus.js';
import { getElapsedMinutes, getLocalStartDate } from '../shifts/shiftTiming.js';
import { planCandidate } from './candidateActions.js';
import { indexExistingShifts } from './existingShifts.js';
import { getTimesKey, listImportCandidates } from './importCandidates.js';
import { listMissingShifts } from './missingShifts.js';
import { createOverlapIndex } from './overlapIndex.js';

const getCandidates = memoizeByIdentity(listImportCandidates);

const getActiveTimesKeys = memoizeByIdentity(
  (candidates) =>
    new Set(candidates.filter((candidate) => !candidate.isCancelled).map(getTimesKey)),
);

/**
 * Compares `calendar`, a result of `parseCalendarEvents` for `range`, with the schedule. `choices`
 * maps a group's key to its chosen `{ type }`, or to a `{ template }` for an all-day group.
 *
 * Returns groups of `{ key, kind, title, items }`, where `kind` is "timed", "allDay" or "missing".
 * An item is `{ key, date, candidate, action, shift, previousShift, link, warning }`:
 * - `action` is "add", "move", "retitle", "cancel", "restore" or "remove", or else "existing" or
 *   "unmapped", which change no shift.
 * - `shift` is the result. For "add" it has only `type`, `start`, `end` and `status`.
 * - `link` is set where an "existing" shift has yet to record this version of its event.
 * - `warning` names the reason why the item is not selected by default.
 */
export function createImportPlan(schedule, calendar, { workplaceId, range, now, choices }) {
  const candidates = getCandidates(calendar.events);
  const existing = indexExistingShifts(schedule, candidates, {
    workplaceId,
    fileRange: calendar.fileRange,
  });
  const context = { existing, activeTimesKeys: getActiveTimesKeys(candidates), now };
  const items = candidates.map((candidate) => ({
    key: candidate.key,
    date: candidate.date,
    candidate,
    ...planCandidate(candidate, choices.get(candidate.groupKey), context),
  }));

  const itemsByGroup = groupBy(
    warnOfPastAdditions(warnOfOverlaps(items, existing.activeShifts), context),
    (item) => item.candidate.groupKey,
  );
  const groups = Array.from(itemsByGroup, ([key, groupItems]) => {
    const { title, isAllDay } = groupItems[0].candidate;
    return { key, kind: isAllDay ? 'allDay' : 'timed', title, items: groupItems };
  });

  const matchedShiftIds = new Set(items.map((item) => item.shift?.id));
  const missingShifts = listMissingShifts(existing, calendar, { range, now, matchedShiftIds });
  return missingShifts.length > 0 ? [...groups, createMissingGroup(missingShifts)] : groups;
}

/** On dates imported before, a past event without a shift was probably deleted or left out. */
function warnOfPastAdditions(items, { existing, now }) {
  const lastMatchedItem = items.findLast((item) => existing.findMatch(item.key));
  if (!lastMatchedItem) return items;
  // A feed that continues into the future has new events after the last matched one.
  const isPastFile = items.every((item) => hasEnded(item.candidate, now));
  const isRepeatedAddition = ({ action, warning, date, shift }) =>
    action === 'add' &&
    !warning &&
    hasEnded(shift, now) &&
    (isPastFile || date <= lastMatchedItem.date);
  return items.map((item) =>
    isRepeatedAddition(item) ? { ...item, warning: 'pastAddition' } : item,
  );
}

/** Overlapping shifts would be paid twice. Existing shifts take priority, then longer new ones. */
function warnOfOverlaps(items, existingShifts) {
  const listActiveItems = (action) =>
    items.filter((item) => item.action === action && !item.warning && !isCancelled(item.shift));
  const overlapIndex = createOverlapIndex([
    ...existingShifts,
    ...listActiveItems('move').map((item) => item.shift),
  ]);
  const additions = listActiveItems('add')
    .map((item) => ({ item, priority: getOverlapPriority(item.shift) }))
    .sort((first, second) => second.priority - first.priority);

  const overlappingItems = new Set();
  for (const { item } of additions) {
    if (overlapIndex.hasOverlap(item.shift)) overlappingItems.add(item);
    else overlapIndex.addShift(item.shift);
  }
  return items.map((item) => (overlappingItems.has(item) ? { ...item, warning: 'overlap' } : item));
}

/** On-call time, however long, never displaces a worked shift. */
function getOverlapPriority(shift) {
  return shift.type === 'OnCall' ? 0 : getElapsedMinutes(shift);
}

function createMissingGroup(shifts) {
  const items = shifts.map((shift) => ({
    key: `missing|${shift.id}`,
    date: getLocalStartDate(shift),
    action: 'remove',
    shift,
    warning: 'missing',
  }));
  return { key: 'missing', kind: 'missing', title: '', items };
}

/** Whether a guess or one of `choices` makes an event of `calendar` an On-Call shift. */
export function hasOnCallEvents(calendar, choices) {
  return getCandidates(calendar.events).some(({ groupKey, isAllDay, guessedType }) => {
    const choice = choices.get(groupKey);
    return (isAllDay ? choice?.template.type : (choice?.type ?? guessedType)) === 'OnCall';
  });
}
