import { getWeekRange, isInRange, mergeRanges } from '../dates.js';
import { listWorkplaces } from '../workplaces/workplaceQueries.js';
import { summarizeShiftPays } from './calculateEarnings.js';
import { findSharedPayPeriod, getPayPeriod } from './payPeriods.js';
import { listShiftPays } from './shiftPay.js';

/**
 * Returns the gross of the calendar week and of the pay period that contain `date`, each as
 * `{ range, grossPay }`. When the workplaces share no period, `period.range` is null and
 * `period.grossPay` adds up each workplace's own period.
 */
export function calculateCalendarTotals(schedule, { date, weekStart, workplaceId }) {
  const week = getWeekRange(date, weekStart);
  const sharedPeriod = findSharedPayPeriod(schedule, { date, workplaceId });
  const weekPays = [];
  const periodPays = [];

  for (const workplace of listWorkplaces(schedule, workplaceId)) {
    const period = sharedPeriod ?? getPayPeriod(workplace, date);
    const shiftPays = listShiftPays(schedule, {
      ...mergeRanges(week, period),
      workplaceId: workplace.id,
    });
    weekPays.push(...shiftPays.filter(({ payDate }) => isInRange(payDate, week)));
    periodPays.push(...shiftPays.filter(({ payDate }) => isInRange(payDate, period)));
  }

  return {
    week: { range: week, grossPay: summarizeShiftPays(weekPays).grossPay },
    period: { range: sharedPeriod, grossPay: summarizeShiftPays(periodPays).grossPay },
  };
}
