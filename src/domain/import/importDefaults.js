import {
  addMonths,
  extendRangeToDates,
  getMonth,
  getMonthRange,
  intersectRanges,
} from '../dates.js';
import {
  getDefaultTemplate,
  getDefaultType,
  getDefaultWorkplaceId,
} from '../shifts/shiftDefaults.js';
import { listActiveWorkplaces } from '../workplaces/workplaceQueries.js';
import { listLinkedShifts } from './importLinks.js';

const FUTURE_MONTH_COUNT = 12;

/** Starts with last month, so that it covers the whole of the current pay period. */
export function getDefaultImportRange(today) {
  const month = getMonth(today);
  return {
    startDate: getMonthRange(addMonths(month, -1)).startDate,
    endDate: getMonthRange(addMonths(month, FUTURE_MONTH_COUNT)).endDate,
  };
}

/** Narrows `range` to the dates of the calendar that was parsed for it, without losing an event. */
export function narrowImportRange(range, { events, errors, fileRange }) {
  if (events.length === 0) return range;
  const errorDates = errors.map((error) => error.date).filter(Boolean);
  return intersectRanges(range, extendRangeToDates(fileRange, errorDates));
}

/** Prefers the workplace that `events` were imported to before, then `filteredWorkplaceId`. */
export function getDefaultImportWorkplaceId(schedule, events, filteredWorkplaceId) {
  const eventKeys = new Set(events.map((event) => event.key));
  const activeIds = listActiveWorkplaces(schedule).map((workplace) => workplace.id);
  const importedShift = listLinkedShifts(schedule).findLast(
    (shift) => eventKeys.has(shift.importKey) && activeIds.includes(shift.workplaceId),
  );
  return importedShift?.workplaceId ?? filteredWorkplaceId ?? getDefaultWorkplaceId(schedule);
}

/** Returns the `{ breakMin, onCallRate }` that typing a shift at the workplace would start with. */
export function getDefaultImportTerms(schedule, workplaceId) {
  const getTemplate = (type) => getDefaultTemplate(schedule, workplaceId, type);
  return {
    breakMin: getTemplate(getDefaultType(schedule, workplaceId)).breakMin,
    onCallRate: getTemplate('OnCall').onCallRate,
  };
}
