import {
  addMonths,
  extendRange,
  getMonth,
  getMonthRange,
  getWeekRange,
  getYear,
  intersectRanges,
  listDates,
  listWeeks,
} from '../dates.js';
import { findSharedPayPeriod } from '../pay/payPeriods.js';

export const RANGE_KINDS = ['thisMonth', 'nextMonth', 'payPeriod', 'custom'];
const MAX_RANGE_YEARS = 2;
const MAX_WEEKS_PER_PAGE = 6;

/**
 * Returns `{ range }`, or an `{ error }` of "noSharedPayPeriod", "endBeforeStart" or "tooLong".
 * `selection` has a `rangeKind`; "payPeriod" reads its `periodDate` and `workplaceId`, and
 * "custom" its `startDate` and `endDate`.
 */
export function resolveExportRange(schedule, selection, today) {
  switch (selection.rangeKind) {
    case 'thisMonth':
      return { range: getMonthRange(getMonth(today)) };
    case 'nextMonth':
      return { range: getMonthRange(addMonths(getMonth(today), 1)) };
    case 'payPeriod':
      return resolvePayPeriod(schedule, selection);
    case 'custom':
      return resolveCustomRange(selection);
    default:
      throw new RangeError(`Unsupported rangeKind "${selection.rangeKind}"`);
  }
}

function resolvePayPeriod(schedule, { periodDate, workplaceId }) {
  const range = findSharedPayPeriod(schedule, { date: periodDate, workplaceId });
  return range ? { range } : { error: 'noSharedPayPeriod' };
}

function resolveCustomRange({ startDate, endDate }) {
  if (endDate < startDate) return { error: 'endBeforeStart' };
  const exclusiveMaxDate = `${getYear(startDate) + MAX_RANGE_YEARS}${startDate.slice(4)}`;
  return endDate < exclusiveMaxDate ? { range: { startDate, endDate } } : { error: 'tooLong' };
}

/**
 * Returns the `{ range, weeks }` of each calendar page: one page for a range that lies within six
 * calendar weeks, even across months, and otherwise one for each month.
 */
export function listCalendarPages(range, weekStart) {
  const createPage = (pageRange) => ({
    range: pageRange,
    weeks: listWeeks(extendRange(pageRange, (date) => getWeekRange(date, weekStart))),
  });
  const page = createPage(range);
  return page.weeks.length <= MAX_WEEKS_PER_PAGE ? [page] : splitByMonth(range).map(createPage);
}

function splitByMonth(range) {
  const months = [...new Set(listDates(range).map(getMonth))];
  return months.map((month) => intersectRanges(getMonthRange(month), range));
}
