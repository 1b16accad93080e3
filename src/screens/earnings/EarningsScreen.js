import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { EmptyState } from '../../components/EmptyState.js';
import { TabScreen } from '../../components/TabScreen.js';
import { WorkplaceFilter } from '../../components/WorkplaceFilter.js';
import { SPACING } from '../../constants/tokens.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { hasPayTerms } from '../../domain/pay/payTerms.js';
import { listActiveWorkplaces } from '../../domain/workplaces/workplaceQueries.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { earningsStrings } from '../../i18n/earningsStrings.js';
import { PeriodView } from './PeriodView.js';
import { YearView } from './YearView.js';

const VIEW_OPTIONS = Object.entries(earningsStrings.views).map(([value, label]) => ({
  value,
  label,
}));

export function EarningsScreen({ navigation }) {
  const schedule = useSchedule();
  const [view, setView] = useState('period');

  if (!hasPayTerms(schedule)) {
    const hasWorkplace = listActiveWorkplaces(schedule).length > 0;
    return (
      <TabScreen title={earningsStrings.title}>
        <EmptyState
          icon="wallet-outline"
          title={earningsStrings.emptyTitle}
          message={earningsStrings.emptyMessage}
        >
          <Button
            icon="plus"
            label={hasWorkplace ? earningsStrings.addRate : commonStrings.addWorkplace}
            onPress={() => navigation.navigate(hasWorkplace ? 'Workplaces' : 'WorkplaceEditor')}
          />
        </EmptyState>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={earningsStrings.title}
      headerEnd={
        <ChoiceChips
          label={earningsStrings.view}
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
      }
    >
      <View style={styles.filter}>
        <WorkplaceFilter />
      </View>
      {view === 'period' ? <PeriodView /> : <YearView />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg },
});
