import { useDeferredValue, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { WeekdayHeader } from '../../components/WeekdayHeader.js';
import { SPACING } from '../../constants/tokens.js';
import { useSchedule, useSettings } from '../../contexts/DataContext.js';
import { useCalendarPosition, useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { addMonths, countMonthsBetween } from '../../domain/dates.js';
import { MonthGrid } from './MonthGrid.js';
import { useMonthSwipe } from './useMonthSwipe.js';

const PAGE_OFFSETS = [-1, 0, 1];
/** A typical phone's, so that the first render has the month without waiting for a layout. */
const INITIAL_SIZE = { width: 390, height: 450 };

/**
 * The shown month, with its neighbours ready off screen for a swipe or a step. The neighbours
 * render at low priority from deferred values, so they never delay the shown month.
 */
export function MonthPager({ onPressDay }) {
  const { weekStart } = useSettings();
  const { month, selectedDate } = useCalendarPosition();
  const schedule = useSchedule();
  const workplaceId = useWorkplaceFilter();
  const [{ width, height }, setSize] = useState(INITIAL_SIZE);
  const { gesture, translateX } = useMonthSwipe(width);

  const months = useMemo(() => PAGE_OFFSETS.map((offset) => addMonths(month, offset)), [month]);
  const gridProps = useMemo(
    () => ({ schedule, workplaceId, height, onPressDay }),
    [schedule, workplaceId, height, onPressDay],
  );
  const deferredMonths = useDeferredValue(months, []);
  const deferredGridProps = useDeferredValue(gridProps);
  const pageMonths = [...new Set([...deferredMonths, month])].sort();

  function renderPage(pageMonth) {
    const isShown = pageMonth === month;
    const props = isShown ? { ...gridProps, selectedDate } : deferredGridProps;
    return (
      <View
        key={pageMonth}
        aria-hidden={!isShown}
        collapsable={false}
        style={[
          styles.page,
          { transform: [{ translateX: countMonthsBetween(month, pageMonth) * width }] },
        ]}
      >
        <MonthGrid month={pageMonth} {...props} />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <WeekdayHeader startWeekday={weekStart} />
      </View>
      <GestureDetector gesture={gesture}>
        <Animated.View
          testID="month-pager"
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          style={[styles.pages, { transform: [{ translateX }] }]}
        >
          {pageMonths.map(renderPage)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.sm, overflow: 'hidden' },
  header: { paddingHorizontal: SPACING.sm },
  pages: { flex: 1 },
  page: { position: 'absolute', width: '100%', height: '100%', paddingHorizontal: SPACING.sm },
});
