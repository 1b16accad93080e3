import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { ChoiceField } from '../../components/form/ChoiceField.js';
import { DateTimeField } from '../../components/form/DateTimeField.js';
import { FieldRow } from '../../components/form/FieldRow.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { addDays } from '../../domain/dates.js';
import { RANGE_KINDS } from '../../domain/export/exportRange.js';
import { listActiveWorkplaces } from '../../domain/workplaces/workplaceQueries.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { exportStrings } from '../../i18n/exportStrings.js';

/** `range` is undefined while the selection is invalid. */
export function DatesCard({ rangeKind, range }) {
  const { formatDateRange } = useFormatters();
  const hasPayPeriods = listActiveWorkplaces(useSchedule()).length > 0;
  const options = RANGE_KINDS.filter((kind) => kind !== 'payPeriod' || hasPayPeriods).map(
    (kind) => ({ value: kind, label: exportStrings.rangeKinds[kind] }),
  );
  const isPayPeriod = rangeKind === 'payPeriod';

  return (
    <Card title={exportStrings.dates} detail={range && !isPayPeriod && formatDateRange(range)}>
      <ChoiceField name="rangeKind" label={exportStrings.dates} options={options} />
      {range && isPayPeriod && <PeriodStepper period={range} />}
      {rangeKind === 'custom' && (
        <FieldRow>
          <DateTimeField name="startDate" mode="date" label={exportStrings.firstDay} />
          <DateTimeField name="endDate" mode="date" label={exportStrings.lastDay} />
        </FieldRow>
      )}
    </Card>
  );
}

function PeriodStepper({ period }) {
  const { setValue } = useFormContext();
  const { formatDateRange } = useFormatters();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={exportStrings.previousPeriod}
        onPress={() => setValue('periodDate', addDays(period.startDate, -1))}
      />
      <Text variant="subtitle" accessibilityLiveRegion="polite" isCentered style={styles.period}>
        {formatDateRange(period)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={exportStrings.nextPeriod}
        onPress={() => setValue('periodDate', addDays(period.endDate, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  period: { flex: 1 },
});
