import { getPayday } from '../domain/pay/payPeriods.js';
import { earningsStrings } from '../i18n/earningsStrings.js';
import { joinDetails } from '../i18n/formatText.js';
import { useFormatters } from './useFormatters.js';

/** "Jan 3–16 · payday Fri, Jan 22" */
export function usePaycheckDates({ workplace, period }) {
  const { formatDate, formatDateRange } = useFormatters();
  if (workplace.archivedAt) {
    return joinDetails(formatDateRange(period), earningsStrings.deletedWorkplace);
  }
  const payday = getPayday(workplace, period);
  return joinDetails(formatDateRange(period), payday && earningsStrings.payday(formatDate(payday)));
}
