import { addDays, listDates, toEpochDay } from '../dates.js';
import { listActiveWorkplaces } from '../workplaces/workplaceQueries.js';
import { getPayday, getPayPeriod } from './payPeriods.js';
import { getPayTerms } from './payTerms.js';

/**
 * Returns the holidays, `{ kind: 'holiday', date, workplace, holiday }`, and the paydays,
 * `{ kind: 'payday', date, workplace, period }`, of the active workplaces in the range.
 */
export function listDayMarkers(schedule, { startDate, endDate, workplaceId }) {
  const range = { startDate, endDate };
  const dates = listDates(range);
  return listActiveWorkplaces(schedule, workplaceId).flatMap((workplace) => [
    ...listHolidays(workplace, dates),
    ...listPaydays(workplace, range),
  ]);
}

function listHolidays(workplace, dates) {
  return dates.flatMap((date) => {
    const holiday = getPayTerms(workplace, date).findHoliday(toEpochDay(date));
    return holiday ? [{ kind: 'holiday', date, workplace, holiday }] : [];
  });
}

function listPaydays(workplace, range) {
  if (workplace.paydayOffsetDays === null) return [];
  const markers = [];
  let period = getPayPeriod(workplace, addDays(range.startDate, -workplace.paydayOffsetDays));
  while (getPayday(workplace, period) <= range.endDate) {
    markers.push({ kind: 'payday', date: getPayday(workplace, period), workplace, period });
    period = getPayPeriod(workplace, addDays(period.endDate, 1));
  }
  return markers;
}
