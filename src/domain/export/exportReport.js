// A "row" is `{ shift, date, workplace, items }`: a shift, its date in device time, its workplace
// and its pay items. A shift whose workplace was lost has no `workplace` and no items.
import { extendRangeToDates } from '../dates.js';
import { summarizeShiftPays } from '../pay/calculateEarnings.js';
import { listShiftPays } from '../pay/shiftPay.js';
import { listShifts, listShiftsByPayDate } from '../shifts/listShifts.js';
import { countsAsHoursWorked, isCancelled } from '../shifts/shiftStatus.js';
import { getLocalStartDate, getPaidMinutes, getPayDate } from '../shifts/shiftTiming.js';
import { findWorkplace } from '../workplaces/workplaceQueries.js';

/**
 * Returns `{ range, workplace, rows, totals }` for the shifts that the calendar shows in the
 * range. With `isPayPeriod` they are the shifts that it pays instead, and `range` grows to show
 * any that another time zone puts outside it. `workplace` is undefined without a `workplaceId`.
 */
export function createExportReport(schedule, { startDate, endDate, workplaceId, isPayPeriod }) {
  const query = { startDate, endDate, workplaceId };
  const shifts = isPayPeriod ? listShiftsByPayDate(schedule, query) : listShifts(schedule, query);
  // A shift that was saved in another time zone can have a pay date outside the range.
  const payRange = extendRangeToDates(query, shifts.map(getPayDate));
  const shiftPays = listShiftPays(schedule, { ...payRange, workplaceId });
  const itemsByShiftId = new Map(shiftPays.map(({ shift, items }) => [shift.id, items]));

  const rows = shifts.map((shift) => ({
    shift,
    date: getLocalStartDate(shift),
    workplace: findWorkplace(schedule, shift.workplaceId),
    items: itemsByShiftId.get(shift.id) ?? [],
  }));
  const dates = rows.map((row) => row.date);
  const range = extendRangeToDates(query, dates);
  const workplace = findWorkplace(schedule, workplaceId);
  return { range, workplace, rows, totals: summarizeRows(rows) };
}

/**
 * Extends `summarizeShiftPays` with `cancelledCount`, and counts the time of rows without items.
 */
export function summarizeRows(rows) {
  const shifts = rows.map((row) => row.shift).filter((shift) => !isCancelled(shift));
  const sumMinutes = (predicate) =>
    shifts.filter(predicate).reduce((total, shift) => total + getPaidMinutes(shift), 0);

  return {
    ...summarizeShiftPays(rows),
    workedMinutes: sumMinutes(countsAsHoursWorked),
    onCallMinutes: sumMinutes((shift) => shift.type === 'OnCall'),
    paidTimeOffMinutes: sumMinutes((shift) => shift.type === 'PaidTimeOff'),
    cancelledCount: rows.length - shifts.length,
  };
}
