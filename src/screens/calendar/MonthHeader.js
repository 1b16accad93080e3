import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../components/FittedText.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { HEADER_HEIGHT } from '../../components/TabScreen.js';
import { Touchable } from '../../components/Touchable.js';
import { FONT_FAMILY, SPACING } from '../../constants/tokens.js';
import { useCalendarPosition, useSelectionActions } from '../../contexts/SelectionContext.js';
import { getYear } from '../../domain/dates.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { calendarStrings } from '../../i18n/calendarStrings.js';
import { formatMonthName, formatMonthYear, formatShortMonthName } from '../../i18n/formatDates.js';
import { MonthPickerSheet } from './MonthPickerSheet.js';
import { useMonthStepper } from './useMonthStepper.js';

export const MonthHeader = memo(function MonthHeader() {
  const { month } = useCalendarPosition();
  const { showMonth, showToday } = useSelectionActions();
  const stepMonth = useMonthStepper();
  const isNarrow = useIsNarrowScreen();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePickMonth(pickedMonth) {
    setIsPickerOpen(false);
    showMonth(pickedMonth);
  }

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={formatMonthYear(month)}
        accessibilityHint={calendarStrings.chooseMonth}
        onPress={() => setIsPickerOpen(true)}
        style={styles.titleButton}
      >
        <FittedText variant="headline" style={styles.title}>
          {isNarrow ? formatShortMonthName(month) : formatMonthName(month)}
        </FittedText>
        <FittedText variant="headline" color="onSurfaceVariant" style={styles.year}>
          {getYear(month)}
        </FittedText>
        <Icon name="menu-down" />
      </Touchable>
      <IconButton icon="calendar-today" label={calendarStrings.goToToday} onPress={showToday} />
      <IconButton
        icon="chevron-left"
        label={calendarStrings.previousMonth}
        onPress={() => stepMonth(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={calendarStrings.nextMonth}
        onPress={() => stepMonth(1)}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          value={month}
          onPick={handlePickMonth}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  titleButton: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: HEADER_HEIGHT },
  title: { flexShrink: 1 },
  year: { marginLeft: 6, fontFamily: FONT_FAMILY.regular },
});
