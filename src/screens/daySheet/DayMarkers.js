import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { MARKER_ICONS } from '../../constants/shiftIcons.js';
import { SPACING } from '../../constants/tokens.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { calculateEarnings } from '../../domain/pay/calculateEarnings.js';
import { listDayMarkers } from '../../domain/pay/dayMarkers.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { daySheetStrings } from '../../i18n/daySheetStrings.js';
import { payStrings } from '../../i18n/payStrings.js';

/** Explains the holiday and payday marks of `date`. */
export function DayMarkers({ date }) {
  const schedule = useSchedule();
  const workplaceId = useWorkplaceFilter();
  const { formatCurrency } = useFormatters();

  function describeMarker({ kind, workplace, holiday, period }) {
    if (kind === 'holiday') {
      return daySheetStrings.holiday(payStrings.holidayName(holiday), workplace.name);
    }
    const { grossPay } = calculateEarnings(schedule, { ...period, workplaceId: workplace.id });
    return daySheetStrings.payday(workplace.name, formatCurrency(grossPay));
  }

  return listDayMarkers(schedule, { startDate: date, endDate: date, workplaceId }).map((marker) => (
    <View key={`${marker.kind}|${marker.workplace.id}`} style={styles.row}>
      <Icon {...MARKER_ICONS[marker.kind]} size="md" />
      <Text variant="caption" style={styles.text}>
        {describeMarker(marker)}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
