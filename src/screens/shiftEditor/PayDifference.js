import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/Hint.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { MAX_FONT_SCALE, SPACING } from '../../constants/tokens.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { roundToCents } from '../../domain/money.js';
import { calculatePayDifference } from '../../domain/pay/payDifference.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { formatHours } from '../../i18n/formatNumbers.js';
import { shiftEditorStrings } from '../../i18n/shiftEditorStrings.js';

/** What saving `shift` does to the paycheck. `originalShift` is null for a new shift. */
export function PayDifference({ shift, originalShift }) {
  // Fixed at mount, or the figure would drop to zero between the save and the screen's closing.
  const [schedule] = useState(useSchedule());
  const { formatCurrency } = useFormatters();
  const difference = useMemo(
    () => calculatePayDifference(schedule, shift, originalShift),
    [schedule, shift, originalShift],
  );
  const { icon, color, message } = describeDifference(difference, formatCurrency);

  return (
    <View aria-live="polite" style={styles.row}>
      <Icon name={icon} size="md" color={color} />
      <View style={styles.texts}>
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.message}
        >
          {message}
        </Text>
        {difference.overtimeMinutes > 0 && (
          <Hint variant="small" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
            {shiftEditorStrings.overtime(formatHours(difference.overtimeMinutes))}
          </Hint>
        )}
      </View>
    </View>
  );
}

function describeDifference({ grossPay, isSinglePaycheck }, formatCurrency) {
  const { payIncrease, payDecrease, payUnchanged } = shiftEditorStrings;
  if (roundToCents(grossPay).isZero()) {
    return { icon: 'trending-neutral', color: 'onSurfaceVariant', message: payUnchanged };
  }
  const amount = formatCurrency(grossPay.abs());
  return grossPay.isPositive()
    ? { icon: 'trending-up', color: 'positive', message: payIncrease(amount, isSinglePaycheck) }
    : { icon: 'trending-down', color: 'overtime', message: payDecrease(amount, isSinglePaycheck) };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  message: { flexShrink: 1 },
});
