import { applyImport } from '../src/domain/import/applyImport.js';
import { createImportPlan } from '../src/domain/import/importPlan.js';
import { isItemSelected, isSelectable } from '../src/domain/import/importSelection.js';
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

/** Applies the items that are selected by default, or every selectable one with `selectsAll`. */
export function importCalendar(schedule, icsText, { selectsAll, ...overrides } = {}) {
  const items = listPlanItems(schedule, icsText, overrides).filter((item) =>
    selectsAll ? isSelectable(item) : isItemSelected(item, new Map()),
  );
  return applyImport(schedule, items, { ...DEFAULT_OPTIONS, ...overrides });
}
