import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { CardList } from '../../components/CardList.js';
import { PaycheckBreakdown } from '../../components/paycheck/PaycheckBreakdown.js';
import { ShiftPaySummary } from '../../components/ShiftPaySummary.js';
import { StackScreen } from '../../components/StackScreen.js';
import { SPACING } from '../../constants/tokens.js';
import { summarizeShiftPays } from '../../domain/pay/calculateEarnings.js';
import { getLocalStartDate } from '../../domain/shifts/shiftTiming.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePaycheck } from '../../hooks/usePaycheck.js';
import { usePaycheckDates } from '../../hooks/usePaycheckDates.js';
import { joinSpoken } from '../../i18n/formatText.js';

/** A pay period's lines and shifts. `route.params` is `{ workplaceId, startDate, endDate }`. */
export function PaycheckScreen({ route }) {
  const paycheck = usePaycheck(route.params);
  const { workplace, earnings } = paycheck;
  const dates = usePaycheckDates(paycheck);

  return (
    <StackScreen title={workplace.name}>
      <CardList
        data={earnings.shiftPays}
        keyExtractor={(shiftPay) => shiftPay.shift.id}
        renderItem={({ item }) => <ShiftPayCard shiftPay={item} workplace={workplace} />}
        ListHeaderComponent={
          <Card title={dates} style={styles.breakdown}>
            <PaycheckBreakdown paycheck={paycheck} hasTotal />
          </Card>
        }
      />
    </StackScreen>
  );
}

function ShiftPayCard({ shiftPay, workplace }) {
  const { shift } = shiftPay;
  const { describeShift, formatDate, formatLongDate } = useFormatters();
  const date = getLocalStartDate(shift);

  return (
    <Card>
      {/* The key resets the expanded state when the list recycles this card. */}
      <ShiftPaySummary
        key={shift.id}
        shift={shift}
        workplace={workplace}
        earnings={summarizeShiftPays([shiftPay])}
        title={formatDate(date)}
        spokenDescription={joinSpoken(formatLongDate(date), describeShift(shift, workplace))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  breakdown: { marginBottom: SPACING.md, paddingBottom: SPACING.xxs },
});
