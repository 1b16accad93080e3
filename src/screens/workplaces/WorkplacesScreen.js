import { ActionButton } from '../../components/ActionButton.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardList } from '../../components/CardList.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { IconTile } from '../../components/ShiftIcon.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useToday } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { getStoredTerms } from '../../domain/pay/payTerms.js';
import { getTermsStartDate } from '../../domain/workplaces/termsHistory.js';
import { listActiveWorkplaces } from '../../domain/workplaces/workplaceQueries.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { joinDetails } from '../../i18n/formatText.js';
import { payPeriodStrings } from '../../i18n/termsStrings.js';
import { workplaceStrings } from '../../i18n/workplaceStrings.js';
import { LostWorkplaceNotices } from './LostWorkplaceNotices.js';

export function WorkplacesScreen({ navigation }) {
  const workplaces = listActiveWorkplaces(useSchedule());
  const openEditor = (workplaceId) => navigation.navigate('WorkplaceEditor', { workplaceId });

  return (
    <StackScreen title={workplaceStrings.listTitle}>
      {workplaces.length === 0 ? (
        <EmptyState
          icon="hospital-building"
          title={workplaceStrings.emptyTitle}
          message={workplaceStrings.emptyMessage}
        >
          <Button icon="plus" label={commonStrings.addWorkplace} onPress={() => openEditor()} />
        </EmptyState>
      ) : (
        <>
          <CardList
            hasFloatingButton
            data={workplaces}
            keyExtractor={(workplace) => workplace.id}
            renderItem={({ item }) => (
              <WorkplaceCard workplace={item} onPress={() => openEditor(item.id)} />
            )}
            ListHeaderComponent={LostWorkplaceNotices}
          />
          <ActionButton
            isFloating
            icon="plus"
            label={commonStrings.addWorkplace}
            onPress={() => openEditor()}
          />
        </>
      )}
    </StackScreen>
  );
}

function WorkplaceCard({ workplace, onPress }) {
  const { formatRate, formatShortDate } = useFormatters();
  const { baseRate } = getStoredTerms(workplace, useToday());
  const upcomingRate =
    workplace.baseRate !== baseRate &&
    workplaceStrings.upcomingRate(
      formatRate(workplace.baseRate),
      formatShortDate(getTermsStartDate(workplace)),
    );
  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon="hospital-building" color={workplace.color} />}
        title={workplace.name}
        description={joinDetails(
          workplaceStrings.hourlyRate(formatRate(baseRate)),
          upcomingRate,
          payPeriodStrings.types[workplace.payPeriod],
        )}
        onPress={onPress}
      />
    </Card>
  );
}
