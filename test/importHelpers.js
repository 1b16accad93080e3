import { applyImport } from '../src/domain/import/applyImport.js';
import { createImportPlan } from '../src/domain/import/importPlan.js';
import { listItemsToApply } from '../src/domain/import/importSelection.js';
import { parseCalendarEvents } from '../src/serialization/calendarImport/parseCalendarEvents.js';

export const IMPORT_RANGE = { startDate: '2027-01-01', endDate: '2027-12-31' };

let idCount = 0;

const DEFAULT_OPTIONS = {
  workplaceId: 'hospital',
  range: IMPORT_RANGE,
  now: Date.parse('2027-01-12T20:00:00Z'),
  choices: new Map(),
  breakMin: 0,
  onCallRate: null,
  createId: () => `imported-${(idCount += 1)}`,
};

export function planImport(schedule, icsText, overrides) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  return createImportPlan(schedule, parseCalendarEvents(icsText, options.range), options);
}

export function listPlanItems(schedule, icsText, overrides) {
  return planImport(schedule, icsText, overrides).flatMap((group) => group.items);
}

/** Returns each item's action, followed by its warning if it has one. */
export function listOutcomes(schedule, icsText, options) {
  return listPlanItems(schedule, icsText, options).map(({ action, warning }) =>
    warning ? `${action}:${warning}` : action,
  );
}

/** Applies the items that are selected by default, or every selectable one with `selectsAll`. */
export function importCalendar(schedule, icsText, { selectsAll, ...overrides } = {}) {
  const groups = planImport(schedule, icsText, overrides);
  const toggledItems = selectsAll ? groups.flatMap((group) => group.items) : [];
  const items = listItemsToApply(groups, new Map(toggledItems.map((item) => [item.key, true])));
  return applyImport(schedule, items, { ...DEFAULT_OPTIONS, ...overrides });
}
