import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { WeekdayHeader } from '../../components/WeekdayHeader.js';
import { SPACING } from '../../constants/tokens.js';
import { useSettings } from '../../contexts/DataContext.js';
import { useCalendarPosition } from '../../contexts/SelectionContext.js';
import { DayCell, getCellDensity } from './DayCell.js';
import { useMonthDays } from './useMonthDays.js';
import { useMonthSwipe } from './useMonthSwipe.js';

const CELL_GAP = 3;

export function MonthGrid({ onPressDay }) {
  const { weekStart } = useSettings();
  const { month, selectedDate } = useCalendarPosition();
  const weeks = useMonthDays(month);
  const { gesture, swipeStyle } = useMonthSwipe();
  const [gridHeight, setGridHeight] = useState(Infinity);
  const density = getCellDensity((gridHeight + CELL_GAP) / weeks.length - CELL_GAP);

  return (
    <View style={styles.container}>
      <WeekdayHeader startWeekday={weekStart} />
      <GestureDetector gesture={gesture}>
        <Animated.View
          testID="month-grid"
          onLayout={({ nativeEvent }) => setGridHeight(nativeEvent.layout.height)}
          style={[styles.grid, swipeStyle]}
        >
          {/* Index keys let a change of month update the cells in place. */}
          {weeks.map((days, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {days.map((day, dayIndex) => (
                <DayCell
                  key={dayIndex}
                  day={day}
                  density={density}
                  isSelected={day.date === selectedDate}
                  onPress={onPressDay}
                />
              ))}
            </View>
          ))}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.xs, padding: SPACING.sm, overflow: 'hidden' },
  grid: { flex: 1, gap: CELL_GAP },
  week: { flex: 1, flexDirection: 'row', gap: CELL_GAP },
});
