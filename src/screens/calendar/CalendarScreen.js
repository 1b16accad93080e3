import { startTransition, useCallback, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/LinkButton.js';
import { TabScreen } from '../../components/TabScreen.js';
import { WorkplaceFilter } from '../../components/WorkplaceFilter.js';
import { SPACING } from '../../constants/tokens.js';
import { useLoadStatus, useSchedule } from '../../contexts/DataContext.js';
import { useSelectionActions } from '../../contexts/SelectionContext.js';
import { listActiveWorkplaces } from '../../domain/workplaces/workplaceQueries.js';
import { welcomeStrings } from '../../i18n/welcomeStrings.js';
import { CalendarFooter } from './CalendarFooter.js';
import { CorruptionNotice } from './CorruptionNotice.js';
import { MonthPager } from './MonthPager.js';
import { MonthHeader } from './MonthHeader.js';
import { QuickAddBar } from './QuickAddBar.js';
import { TotalsBanner } from './TotalsBanner.js';
import { useQuickAdd } from './useQuickAdd.js';

export function CalendarScreen({ navigation }) {
  const hasWorkplace = listActiveWorkplaces(useSchedule()).length > 0;
  const { corruptionReports } = useLoadStatus();
  const { selectDate } = useSelectionActions();
  const quickAdd = useQuickAdd();
  const { isActive: isQuickAddActive, toggleDay } = quickAdd;

  useLayoutEffect(() => {
    if (!isQuickAddActive) return undefined;
    navigation.setOptions({ isTabBarHidden: true });
    return () => navigation.setOptions({ isTabBarHidden: false });
  }, [navigation, isQuickAddActive]);

  const handlePressDay = useCallback(
    (date) => {
      // The sheet or the new chip comes first; the selection and its totals follow.
      startTransition(() => selectDate(date));
      if (isQuickAddActive) toggleDay(date);
      else navigation.navigate('DaySheet', { date });
    },
    [navigation, selectDate, isQuickAddActive, toggleDay],
  );

  return (
    <TabScreen>
      <MonthHeader />
      <View style={styles.summary}>
        {hasWorkplace ? (
          <WorkplaceFilter />
        ) : (
          <LinkButton
            icon="plus-circle-outline"
            label={welcomeStrings.formTitle}
            onPress={() => navigation.navigate('WorkplaceEditor')}
          />
        )}
        <TotalsBanner />
      </View>
      <MonthPager onPressDay={handlePressDay} />
      {isQuickAddActive ? (
        <QuickAddBar quickAdd={quickAdd} />
      ) : (
        <CalendarFooter onQuickAdd={hasWorkplace ? quickAdd.startQuickAdd : null} />
      )}
      {corruptionReports.length > 0 && <CorruptionNotice reports={corruptionReports} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
