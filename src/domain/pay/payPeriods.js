import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getClampedDate,
  getCycleRange,
  getDayOfMonth,
  getMonth,
  getWeekRange,
  isSameRange,
} from '../dates.js';
import { listActiveWorkplaces } from '../workplaces/workplaceQueries.js';

const HALF_MONTH_DAYS = 15;

/** Returns the `{ startDate, endDate }` of the workplace's pay period that contains `date`. */
export function getPayPeriod(workplace, date) {
  const { payPeriod, periodAnchor } = workplace;
  switch (payPeriod) {
    case 'weekly':
      return getCycleRange(date, periodAnchor, DAYS_PER_WEEK);
    case 'biweekly':
      return getFortnight(workplace, date);
    case 'semimonthly':
      return getMonthBasedPeriod(date, getSemimonthlyStartDays(periodAnchor));
    case 'monthly':
      return getMonthBasedPeriod(date, [getDayOfMonth(periodAnchor)]);
    default:
      throw new RangeError(`Unsupported payPeriod "${payPeriod}"`);
  }
}

export function getWorkweek({ workweekStartWeekday, periodAnchor }, date) {
  return workweekStartWeekday === null
    ? getCycleRange(date, periodAnchor, DAYS_PER_WEEK)
    : getWeekRange(date, workweekStartWeekday);
}

/** Returns the 14 days, counted from `periodAnchor`, that contain `date`. */
export function getFortnight({ periodAnchor }, date) {
  return getCycleRange(date, periodAnchor, 2 * DAYS_PER_WEEK);
}

/**
 * Returns the period on `date` of the workplace `workplaceId`, or without one, the period that all
 * active workplaces share. Returns null when their periods differ or there is no workplace.
 */
export function findSharedPayPeriod(schedule, { date, workplaceId }) {
  const periods = listActiveWorkplaces(schedule, workplaceId).map((workplace) =>
    getPayPeriod(workplace, date),
  );
  const isShared = periods.length > 0 && periods.every((period) => isSameRange(period, periods[0]));
  return isShared ? periods[0] : null;
}

/** Returns null when the workplace has no payday set. */
export function getPayday({ paydayOffsetDays }, period) {
  return paydayOffsetDays === null ? null : addDays(period.endDate, paydayOffsetDays);
}

function getSemimonthlyStartDays(periodAnchor) {
  const anchorDay = Math.min(getDayOfMonth(periodAnchor), 2 * HALF_MONTH_DAYS);
  const firstDay = anchorDay > HALF_MONTH_DAYS ? anchorDay - HALF_MONTH_DAYS : anchorDay;
  return [firstDay, firstDay + HALF_MONTH_DAYS];
}

/** `startDays` are the ascending days of the month on which a period starts. */
function getMonthBasedPeriod(date, startDays) {
  const startDates = [-1, 0, 1]
    .map((monthOffset) => addMonths(getMonth(date), monthOffset))
    .flatMap((month) => startDays.map((day) => getClampedDate(month, day)));
  const nextIndex = startDates.findIndex((startDate) => startDate > date);
  return { startDate: startDates[nextIndex - 1], endDate: addDays(startDates[nextIndex], -1) };
}
