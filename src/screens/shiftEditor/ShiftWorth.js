import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/Hint.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { MAX_FONT_SCALE, SPACING } from '../../constants/tokens.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { roundToCents } from '../../domain/money.js';
import { calculateShiftWorth } from '../../domain/pay/shiftWorth.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { formatHours } from '../../i18n/formatNumbers.js';
import { shiftEditorStrings } from '../../i18n/shiftEditorStrings.js';

/** What saving `shift` does to the paycheck. `originalShift` is null for a new shift. */
export function ShiftWorth({ shift, originalShift }) {
  // Fixed at mount, or the figure would drop to zero between the save and the screen's closing.
  const [schedule] = useState(useSchedule());
  const { formatCurrency } = useFormatters();
  const worth = useMemo(
    () => calculateShiftWorth(schedule, shift, originalShift),
    [schedule, shift, originalShift],
  );
  const { icon, color, message } = describeWorth(worth, formatCurrency);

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
        {worth.overtimeMinutes > 0 && (
          <Hint variant="small" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
            {shiftEditorStrings.overtime(formatHours(worth.overtimeMinutes))}
          </Hint>
        )}
      </View>
    </View>
  );
}

function describeWorth({ grossPay, isSinglePaycheck }, formatCurrency) {
  const { worthGain, worthLoss, worthUnchanged } = shiftEditorStrings;
  if (roundToCents(grossPay).isZero()) {
    return { icon: 'trending-neutral', color: 'onSurfaceVariant', message: worthUnchanged };
  }
  const amount = formatCurrency(grossPay.abs());
  return grossPay.isPositive()
    ? { icon: 'trending-up', color: 'positive', message: worthGain(amount, isSinglePaycheck) }
    : { icon: 'trending-down', color: 'overtime', message: worthLoss(amount, isSinglePaycheck) };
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
