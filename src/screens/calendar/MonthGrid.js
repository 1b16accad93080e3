import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CELL_GAP, getCellLayout } from './cellLayout.js';
import { DayCell } from './DayCell.js';
import { useMonthDays } from './useMonthDays.js';

export const MonthGrid = memo(function MonthGrid({
  month,
  schedule,
  workplaceId,
  selectedDate,
  height,
  onPressDay,
}) {
  const weeks = useMonthDays(schedule, month, workplaceId);
  const layout = getCellLayout(height, weeks.length);

  return (
    <View style={styles.grid}>
      {weeks.map((days) => (
        <View key={days[0].date} style={styles.week}>
          {days.map((day) => (
            <DayCell
              key={day.date}
              day={day}
              layout={layout}
              isSelected={day.date === selectedDate}
              onPress={onPressDay}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1, gap: CELL_GAP },
  week: { flex: 1, flexDirection: 'row', gap: CELL_GAP },
});
