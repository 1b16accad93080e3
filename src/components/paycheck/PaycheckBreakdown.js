import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSchedule } from '../../contexts/DataContext.js';
import { getPayday } from '../../domain/pay/payPeriods.js';
import { estimateTakeHomePay, findPayStub } from '../../domain/pay/payStubs.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { earningsStrings } from '../../i18n/earningsStrings.js';
import { joinDetails } from '../../i18n/formatText.js';
import { payStrings } from '../../i18n/payStrings.js';
import { Hint } from '../Hint.js';
import { PayLines } from '../PayLines.js';
import { ValueRow } from '../ValueRow.js';
import { PayStubLink } from './PayStubLink.js';

/** "Jan 3–16 · payday Fri, Jan 22" */
export function usePaycheckDates({ workplace, period }) {
  const { formatDate, formatDateRange } = useFormatters();
  if (workplace.archivedAt) {
    return joinDetails(formatDateRange(period), earningsStrings.deletedWorkplace);
  }
  const payday = getPayday(workplace, period);
  return joinDetails(formatDateRange(period), payday && earningsStrings.payday(formatDate(payday)));
}

/** The pay lines of `paycheck`, `{ workplace, period, earnings }`, with take-home and stub check. */
export function PaycheckBreakdown({ paycheck, hasTotal }) {
  const { earnings } = paycheck;
  const { formatCurrency } = useFormatters();
  const hasLines = earnings.lines.length > 0;

  return (
    <>
      {hasLines ? <PayLines lines={earnings.lines} /> : <Hint>{earningsStrings.noShifts}</Hint>}
      {hasLines && hasTotal && (
        <ValueRow
          isStrong
          label={payStrings.estimatedGross}
          value={formatCurrency(earnings.grossPay)}
        />
      )}
      {hasLines && <TakeHomeRow paycheck={paycheck} />}
      <View>
        <Divider />
        <PayStubLink paycheck={paycheck} />
      </View>
    </>
  );
}

/** The net on this period's stub, or else an estimate from the latest stub that has one. */
function TakeHomeRow({ paycheck: { workplace, period, earnings } }) {
  const schedule = useSchedule();
  const { formatCurrency } = useFormatters();
  const netPay = findPayStub(schedule, workplace.id, period)?.netPay;
  const amount = netPay ?? estimateTakeHomePay(schedule, workplace.id, earnings);
  if (!amount) return null;

  return (
    <>
      <Divider />
      <ValueRow
        label={netPay ? earningsStrings.stubTakeHome : earningsStrings.takeHome}
        value={formatCurrency(amount)}
      />
    </>
  );
}
