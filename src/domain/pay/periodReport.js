import { addDays, getWeekRange, isInRange } from '../dates.js';
import { listWorkplaces } from '../workplaces/workplaceQueries.js';
import { calculateEarnings, summarizeShiftPays } from './calculateEarnings.js';
import { findSharedPayPeriod, getPayPeriod } from './payPeriods.js';
import { listShiftPays } from './shiftPay.js';

const HISTORY_LENGTH = 6;

/**
 * Returns the earnings around `date`:
 * - `range`: the shared pay period, or the calendar week when `isPayPeriod` is false
 * - `earnings` of that range, and `workplaceTotals`, its split by workplace
 * - `paychecks`: `{ workplace, period, earnings }` for each workplace's own pay period
 * - `history`: `{ range, grossPay }` for recent ranges, ending with `range`
 */
export function createPeriodReport(schedule, { date, today, weekStart, workplaceId }) {
  const isPayPeriod = findSharedPayPeriod(schedule, { date, workplaceId }) !== null;
  const workplaces = listWorkplaces(schedule, workplaceId);
  const activeWorkplace = workplaces.find((workplace) => workplace.archivedAt === null);
  const ranges = listRecentRanges(date, (rangeDate) =>
    isPayPeriod ? getPayPeriod(activeWorkplace, rangeDate) : getWeekRange(rangeDate, weekStart),
  );
  const range = ranges.at(-1);

  const shiftPays = listShiftPays(schedule, {
    startDate: ranges[0].startDate,
    endDate: range.endDate,
    workplaceId,
  });
  const rangeEarnings = ranges.map((historyRange) =>
    summarizeShiftPays(shiftPays.filter(({ payDate }) => isInRange(payDate, historyRange))),
  );
  const earnings = rangeEarnings.at(-1);

  // A week can span two of a workplace's periods; the choice must not depend on the way there.
  const paycheckDate = isInRange(today, range) ? today : range.startDate;
  const paychecks = workplaces
    .map((workplace) => createPaycheck(schedule, workplace, getPayPeriod(workplace, paycheckDate)))
    .filter(
      (paycheck) => paycheck.workplace.archivedAt === null || paycheck.earnings.shiftCount > 0,
    );

  return {
    range,
    isPayPeriod,
    earnings,
    workplaceTotals: summarizeByWorkplace(workplaces, earnings.shiftPays),
    paychecks,
    history: rangeEarnings.map(({ grossPay }, index) => ({ range: ranges[index], grossPay })),
  };
}

/** Returns `{ workplace, earnings }` for each of `workplaces` that has a shift in `shiftPays`. */
export function summarizeByWorkplace(workplaces, shiftPays) {
  return workplaces
    .map((workplace) => ({
      workplace,
      earnings: summarizeShiftPays(
        shiftPays.filter(({ shift }) => shift.workplaceId === workplace.id),
      ),
    }))
    .filter(({ earnings }) => earnings.shiftCount > 0);
}

export function createPaycheck(schedule, workplace, period) {
  const earnings = calculateEarnings(schedule, { ...period, workplaceId: workplace.id });
  return { workplace, period, earnings };
}

function listRecentRanges(date, getRange) {
  const ranges = [getRange(date)];
  while (ranges.length < HISTORY_LENGTH) {
    ranges.unshift(getRange(addDays(ranges[0].startDate, -1)));
  }
  return ranges;
}
