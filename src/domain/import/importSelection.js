// A "selection" maps the key of each plan item that the user has toggled to whether it is selected.

export function isSelectable(item) {
  return item.action !== 'existing' && item.action !== 'unmapped';
}

export function isItemSelected(item, selection) {
  return isSelectable(item) && (selection.get(item.key) ?? !item.warning);
}

export function listSelectedItems(groups, selection) {
  return groups.flatMap((group) => group.items.filter((item) => isItemSelected(item, selection)));
}

/** Returns the selected items, and those that only link an existing shift to its event. */
export function listItemsToApply(groups, selection) {
  return groups.flatMap((group) =>
    group.items.filter((item) => item.link || isItemSelected(item, selection)),
  );
}

/** Selects all of `items`, or none of them when all are already selected. */
export function toggleItems(selection, items) {
  const selectableItems = items.filter(isSelectable);
  const isSelected = !selectableItems.every((item) => isItemSelected(item, selection));
  const nextSelection = new Map(selection);
  for (const item of selectableItems) nextSelection.set(item.key, isSelected);
  return nextSelection;
}

/** Returns `{ addedCount, updatedCount, removedCount }` for selected `items`. */
export function countChanges(items) {
  const addedCount = countAction(items, 'add');
  const removedCount = countAction(items, 'remove');
  return { addedCount, updatedCount: items.length - addedCount - removedCount, removedCount };
}

/** Whether the file has shifts, and all of them are already in the schedule. */
export function isPlanUpToDate(groups) {
  return hasExistingShifts(groups) && !groups.some((group) => group.items.some(isSelectable));
}

/** Whether the schedule has a shift, changed or not, for any event of the file. */
export function hasExistingShifts(groups) {
  return groups.some((group) =>
    group.items.some((item) => item.action === 'existing' || item.previousShift),
  );
}

/** Whether `item` gives its shift the import's on-call rate. */
export function needsOnCallRate({ action, shift, previousShift }) {
  return action !== 'remove' && shift.type === 'OnCall' && previousShift?.type !== 'OnCall';
}

/** Returns the distinct types of the shifts that `group` would add. */
export function listAddedTypes(group) {
  const additions = group.items.filter((item) => item.action === 'add');
  return [...new Set(additions.map((item) => item.shift.type))];
}

/** Returns the shift of the non-empty `items` that starts closest to the instant `now`. */
export function findNearestShift(items, now) {
  const getDistance = (shift) => Math.abs(Date.parse(shift.start) - now);
  return items
    .map((item) => item.shift)
    .reduce((nearest, shift) => (getDistance(shift) < getDistance(nearest) ? shift : nearest));
}

export function countGroupItems({ items }, selection) {
  return {
    selectableCount: items.filter(isSelectable).length,
    selectedCount: items.filter((item) => isItemSelected(item, selection)).length,
    existingCount: countAction(items, 'existing'),
    unmappedCount: countAction(items, 'unmapped'),
  };
}

function countAction(items, action) {
  return items.filter((item) => item.action === action).length;
}
