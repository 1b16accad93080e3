import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/Card.js';
import { FittedText } from '../../components/FittedText.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACING } from '../../constants/tokens.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { formatMonthDay } from '../../i18n/formatDates.js';
import { formatCompactAmount } from '../../i18n/formatNumbers.js';
import { joinSpoken } from '../../i18n/formatText.js';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 80;

/** A bar per `{ range, grossPay }` of `history`; the last is the one shown. */
export function HistoryChart({ title, history, onSelectDate }) {
  const { colors } = useTheme();
  const { formatCurrency, formatDateRange } = useFormatters();
  const maxAmount = Math.max(1, ...history.map(({ grossPay }) => grossPay.toNumber()));

  return (
    <Card title={title}>
      <View style={styles.columns}>
        {history.map(({ range, grossPay }, index) => {
          const isShown = index === history.length - 1;
          const labelProps = isShown
            ? { variant: 'microStrong' }
            : { variant: 'micro', color: 'onSurfaceVariant' };
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (grossPay.toNumber() / maxAmount) * MAX_BAR_HEIGHT,
          );
          const backgroundColor = isShown ? colors.primary : colors.primaryContainer;
          return (
            <Touchable
              key={range.startDate}
              aria-label={joinSpoken(formatDateRange(range), formatCurrency(grossPay))}
              aria-selected={isShown}
              onPress={() => onSelectDate(range.startDate)}
              style={styles.column}
            >
              <FittedText {...labelProps}>{formatCompactAmount(grossPay)}</FittedText>
              <View style={[styles.bar, { height, backgroundColor }]} />
              <FittedText {...labelProps}>{formatMonthDay(range.startDate)}</FittedText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  bar: { alignSelf: 'stretch', marginHorizontal: SPACING.xs, borderRadius: RADIUS.sm },
});
