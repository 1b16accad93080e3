import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/tokens.js';
import { isCancelled } from '../domain/shifts/shiftStatus.js';
import { getPaidMinutes } from '../domain/shifts/shiftTiming.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { joinSpoken } from '../i18n/formatText.js';
import { payStrings } from '../i18n/payStrings.js';
import { shiftStrings } from '../i18n/shiftStrings.js';
import { Hint } from './Hint.js';
import { Icon } from './Icon.js';
import { PayLines } from './PayLines.js';
import { ShiftIcon } from './ShiftIcon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A shift's `title`, times and pay, which expands to its pay lines. `footnote` is an element for
 * the last row, and `spokenDescription` is what a screen reader says before the pay.
 */
export function ShiftPaySummary({
  shift,
  workplace,
  earnings,
  title,
  footnote,
  spokenDescription,
}) {
  const { formatCurrency, formatShiftTimes } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const pay = formatCurrency(earnings.grossPay);
  const cancelledStyle = isCancelled(shift) && styles.struckThrough;
  const color = isCancelled(shift) ? 'onSurfaceVariant' : 'onSurface';

  return (
    <>
      <Touchable
        aria-label={joinSpoken(spokenDescription, pay)}
        aria-expanded={isExpanded}
        accessibilityHint={payStrings.showCalculation}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <ShiftIcon shift={shift} workplace={workplace} />
        <View style={styles.rows}>
          <View style={styles.row}>
            <Text variant="subtitle" color={color} style={[styles.shrinking, cancelledStyle]}>
              {title}
            </Text>
            <View style={styles.pay}>
              <Text variant="subtitle" color={color} isTabular>
                {pay}
              </Text>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" />
            </View>
          </View>
          <View style={styles.row}>
            <Hint style={[styles.shrinking, cancelledStyle]}>{formatShiftTimes(shift)}</Hint>
            {!isCancelled(shift) && (
              <Hint>{shiftStrings.paidTime(shift.type, getPaidMinutes(shift))}</Hint>
            )}
          </View>
          {!earnings.stipendPay.isZero() && (
            <Hint>{payStrings.includesStipend(formatCurrency(earnings.stipendPay))}</Hint>
          )}
          {footnote}
        </View>
      </Touchable>
      {isExpanded && (
        <>
          <Divider />
          <PayLines lines={earnings.lines} />
          {earnings.lines.length === 0 && <Hint>{payStrings.noPay}</Hint>}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  rows: { flex: 1, gap: SPACING.xxs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  pay: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  shrinking: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});
