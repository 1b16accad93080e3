import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/Card.js';
import { FittedText } from '../../components/FittedText.js';
import { Hint } from '../../components/Hint.js';
import { SPACING } from '../../constants/tokens.js';
import { useNow } from '../../contexts/ClockContext.js';
import { splitEarnedPay } from '../../domain/pay/yearReport.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { earningsStrings } from '../../i18n/earningsStrings.js';
import { formatMonthName, formatShortMonthName } from '../../i18n/formatDates.js';
import { joinSpoken } from '../../i18n/formatText.js';

const BAR_HEIGHT = 14;

/** A horizontal bar per `{ month, earnings }`: solid for earned pay, outlined for scheduled pay. */
export function MonthlyChart({ months }) {
  const maxAmount = Math.max(1, ...months.map(({ earnings }) => earnings.grossPay.toNumber()));
  return (
    <Card title={earningsStrings.byMonth}>
      {months.map(({ month, earnings }) => (
        <MonthBar key={month} month={month} earnings={earnings} maxAmount={maxAmount} />
      ))}
      <View aria-hidden style={styles.legend}>
        <LegendEntry isEarned label={earningsStrings.earned} />
        <LegendEntry label={earningsStrings.scheduled} />
      </View>
    </Card>
  );
}

function MonthBar({ month, earnings, maxAmount }) {
  const { formatCurrency } = useFormatters();
  const { earnedPay, scheduledPay } = splitEarnedPay(earnings, useNow());
  const getWidth = (amount) => `${(amount.toNumber() / maxAmount) * 100}%`;
  const label = joinSpoken(
    formatMonthName(month),
    `${earningsStrings.earned} ${formatCurrency(earnedPay)}`,
    `${earningsStrings.scheduled} ${formatCurrency(scheduledPay)}`,
  );

  return (
    <View accessible aria-label={label} style={styles.row}>
      <FittedText variant="caption" color="onSurfaceVariant" style={styles.monthName}>
        {formatShortMonthName(month)}
      </FittedText>
      <View style={styles.track}>
        {!earnedPay.isZero() && <BarSegment isEarned width={getWidth(earnedPay)} />}
        {!scheduledPay.isZero() && <BarSegment width={getWidth(scheduledPay)} />}
      </View>
      <View style={styles.amount}>
        <FittedText variant="captionStrong" isTabular>
          {formatCurrency(earnings.grossPay)}
        </FittedText>
        {/* The widest amount, at zero height, gives every row's column the same width. */}
        <FittedText
          aria-hidden
          variant="captionStrong"
          isTabular
          adjustsFontSizeToFit={false}
          style={styles.sizer}
        >
          {formatCurrency(maxAmount)}
        </FittedText>
      </View>
    </View>
  );
}

function BarSegment({ isEarned, width }) {
  const { colors } = useTheme();
  const backgroundColor = isEarned ? colors.positive : colors.primaryContainer;
  const borderColor = isEarned ? colors.positive : colors.primary;
  return <View style={[styles.segment, { width, backgroundColor, borderColor }]} />;
}

function LegendEntry({ isEarned, label }) {
  return (
    <View style={styles.row}>
      <BarSegment isEarned={isEarned} width={BAR_HEIGHT} />
      <Hint variant="small">{label}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  monthName: { width: 32 },
  track: { flex: 1, flexDirection: 'row', gap: 1 },
  segment: { height: BAR_HEIGHT, borderWidth: 1, borderRadius: SPACING.xs },
  amount: { alignItems: 'flex-end' },
  sizer: { height: 0, opacity: 0 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    marginTop: SPACING.xs,
  },
});
