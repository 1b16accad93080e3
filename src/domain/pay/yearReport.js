import { getMonth, listMonthsOfYear } from '../dates.js';
import { roundToCents } from '../money.js';
import { groupBy } from '../records.js';
import { hasEnded } from '../shifts/shiftStatus.js';
import { calculateEarnings, summarizeShiftPays } from './calculateEarnings.js';
import { summarizeByWorkplace } from './periodReport.js';

/** Returns a year's `earnings`, with its split into `months` and `workplaceTotals`. */
export function createYearReport(schedule, { year, workplaceId }) {
  const range = { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  const earnings = calculateEarnings(schedule, { ...range, workplaceId });
  const paysByMonth = groupBy(earnings.shiftPays, ({ payDate }) => getMonth(payDate));

  return {
    earnings,
    months: listMonthsOfYear(year).map((month) => ({
      month,
      earnings: summarizeShiftPays(paysByMonth.get(month) ?? []),
    })),
    workplaceTotals: summarizeByWorkplace(schedule.workplaces, earnings.shiftPays),
  };
}

/**
 * Splits a gross into `earnedPay`, from shifts that have ended at `now`, and `scheduledPay`. Both
 * are for display: they are in cents and add up to the displayed gross.
 */
export function splitEarnedPay({ grossPay, shiftPays }, now) {
  const endedPays = shiftPays.filter(({ shift }) => hasEnded(shift, now));
  const isAllEarned = endedPays.length === shiftPays.length;
  const earnedPay = roundToCents(isAllEarned ? grossPay : summarizeShiftPays(endedPays).grossPay);
  return { earnedPay, scheduledPay: roundToCents(grossPay).minus(earnedPay) };
}
