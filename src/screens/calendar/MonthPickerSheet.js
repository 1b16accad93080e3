import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { FittedText } from '../../components/FittedText.js';
import { IconButton } from '../../components/IconButton.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { OptionTile } from '../../components/OptionTile.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { useToday } from '../../contexts/ClockContext.js';
import { getMonth, getYear, listMonthsOfYear } from '../../domain/dates.js';
import { calendarStrings } from '../../i18n/calendarStrings.js';
import { formatMonthYear, formatShortMonthName } from '../../i18n/formatDates.js';

export function MonthPickerSheet({ value, onPick, onDismiss }) {
  const currentMonth = getMonth(useToday());
  const [year, setYear] = useState(getYear(value));

  return (
    <ModalSheet title={calendarStrings.chooseMonth} onDismiss={onDismiss}>
      <Card style={styles.card}>
        <View style={styles.yearRow}>
          <IconButton
            icon="chevron-left"
            label={calendarStrings.previousYear}
            onPress={() => setYear(year - 1)}
          />
          <Text variant="title" accessibilityLiveRegion="polite">
            {year}
          </Text>
          <IconButton
            icon="chevron-right"
            label={calendarStrings.nextYear}
            onPress={() => setYear(year + 1)}
          />
        </View>
        <View role="radiogroup" style={styles.grid}>
          {listMonthsOfYear(year).map((month) => (
            <OptionTile
              key={month}
              aria-label={formatMonthYear(month)}
              isSelected={month === value}
              onPress={() => onPick(month)}
              style={styles.tile}
            >
              <FittedText
                variant="subtitle"
                color={month === currentMonth ? 'primary' : 'onSurface'}
              >
                {formatShortMonthName(month)}
              </FittedText>
            </OptionTile>
          ))}
        </View>
      </Card>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '25%', height: 56, alignItems: 'center', justifyContent: 'center' },
});
