import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { EmptyState } from '../../components/EmptyState.js';
import { TabScreen } from '../../components/TabScreen.js';
import { WorkplaceFilter } from '../../components/WorkplaceFilter.js';
import { SPACING } from '../../constants/tokens.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { earningsStrings } from '../../i18n/earningsStrings.js';
import { PeriodView } from './PeriodView.js';
import { YearView } from './YearView.js';

const VIEW_OPTIONS = Object.entries(earningsStrings.views).map(([value, label]) => ({
  value,
  label,
}));

export function EarningsScreen({ navigation }) {
  const { workplaces } = useSchedule();
  const [view, setView] = useState('period');

  if (workplaces.length === 0) {
    return (
      <TabScreen title={earningsStrings.title}>
        <EmptyState
          icon="wallet-outline"
          title={earningsStrings.emptyTitle}
          message={earningsStrings.emptyMessage}
        >
          <Button
            icon="plus"
            label={commonStrings.addWorkplace}
            onPress={() => navigation.navigate('WorkplaceEditor')}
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
