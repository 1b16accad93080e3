import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSchedule } from '../../contexts/DataContext.js';
import { estimateTakeHomePay, findPayStub } from '../../domain/pay/payStubs.js';
import { getStoredTerms } from '../../domain/pay/payTerms.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { earningsStrings } from '../../i18n/earningsStrings.js';
import { payStrings } from '../../i18n/payStrings.js';
import { Hint } from '../Hint.js';
import { PayLines } from '../PayLines.js';
import { ValueRow } from '../ValueRow.js';
import { PayStubLink } from './PayStubLink.js';

/**
 * The pay lines of `paycheck`, `{ workplace, period, earnings }`, with take-home and stub check.
 */
export function PaycheckBreakdown({ paycheck, hasTotal, children }) {
  const { workplace, period, earnings } = paycheck;
  const { formatCurrency } = useFormatters();
  const usesRegularRate =
    earnings.allOvertimeMinutes > 0 &&
    getStoredTerms(workplace, period.startDate).otBasis === 'regularRate';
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
      {usesRegularRate && <Hint variant="small">{earningsStrings.regularRateHint}</Hint>}
      {hasLines && <TakeHomeRow paycheck={paycheck} />}
      <View>
        <Divider />
        <PayStubLink paycheck={paycheck} />
        {children}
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
