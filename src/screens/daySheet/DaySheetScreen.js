import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { useSelectionActions, useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { sumAmounts } from '../../domain/money.js';
import { calculateShiftEarnings } from '../../domain/pay/calculateEarnings.js';
import { listShifts } from '../../domain/shifts/listShifts.js';
import { isCancelled } from '../../domain/shifts/shiftStatus.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useEditorNavigation } from '../../hooks/useEditorNavigation.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { daySheetStrings } from '../../i18n/daySheetStrings.js';
import { joinDetails } from '../../i18n/formatText.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';
import { DayMarkers } from './DayMarkers.js';
import { ShiftCard } from './ShiftCard.js';
import { RemovedOccurrences } from './RemovedOccurrences.js';

/** `route.params.date` is the day to show. */
export function DaySheetScreen({ route }) {
  const { date } = route.params;
  const { selectWorkplace } = useSelectionActions();
  const { formatCurrency, formatLongDate } = useFormatters();
  const closeSheet = useCloseScreen();
  const openEditor = useEditorNavigation();
  const { entries, hiddenCount } = useDayEntries(date);

  const grossPay = sumAmounts(entries.map((entry) => entry.earnings.grossPay));
  const cancelledCount = entries.filter((entry) => isCancelled(entry.shift)).length;
  const summary = joinDetails(
    cancelledCount < entries.length && shiftStrings.shiftCount(entries.length - cancelledCount),
    cancelledCount > 0 && daySheetStrings.cancelledCount(cancelledCount),
    formatCurrency(grossPay),
  );

  return (
    <Sheet
      title={formatLongDate(date)}
      subtitle={entries.length > 0 ? summary : null}
      onDismiss={closeSheet}
      footer={
        <Button
          icon="plus"
          label={shiftStrings.addShift}
          onPress={() => openEditor('ShiftEditor', { date })}
        />
      }
    >
      <DayMarkers date={date} />
      {entries.map(({ shift, earnings }) => (
        <ShiftCard key={shift.id} shift={shift} earnings={earnings} />
      ))}
      {entries.length + hiddenCount === 0 && (
        <View style={styles.empty}>
          <Icon name="coffee-outline" size="xl" color="primary" />
          <Text color="onSurfaceVariant">{daySheetStrings.empty}</Text>
        </View>
      )}
      <RemovedOccurrences date={date} />
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={daySheetStrings.hiddenShifts(hiddenCount)}
          onPress={() => selectWorkplace(null)}
        />
      )}
    </Sheet>
  );
}

/** Returns the day's `{ shift, earnings }` entries, and how many shifts the filter hides. */
function useDayEntries(date) {
  const schedule = useSchedule();
  const workplaceId = useWorkplaceFilter();

  return useMemo(() => {
    const shifts = listShifts(schedule, { startDate: date, endDate: date });
    const entries = shifts
      .filter((shift) => workplaceId === null || shift.workplaceId === workplaceId)
      .map((shift) => ({ shift, earnings: calculateShiftEarnings(schedule, shift) }));
    return { entries, hiddenCount: shifts.length - entries.length };
  }, [schedule, date, workplaceId]);
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
});
