import { Card } from '../../components/Card.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { ListRow } from '../../components/ListRow.js';
import { BasicFieldsCard } from '../../components/workplaceForm/BasicFieldsCard.js';
import { useToday } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { getPayPeriod } from '../../domain/pay/payPeriods.js';
import { DEFAULT_TYPE_COLORS, SHIFT_TYPES } from '../../domain/shifts/shiftTypes.js';
import { haveDifferentTerms } from '../../domain/workplaces/termEdits.js';
import { getTermsStartDate, hasPastShifts } from '../../domain/workplaces/termsHistory.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { joinDetails } from '../../i18n/formatText.js';
import { payHistoryStrings, payPeriodStrings } from '../../i18n/termsStrings.js';
import { workplaceStrings } from '../../i18n/workplaceStrings.js';
import { DeleteWorkplaceButton } from './DeleteWorkplaceButton.js';
import { TermsCards } from './terms/TermsCards.js';
import { useWorkplaceDraft } from './WorkplaceDraftContext.js';

export function WorkplaceFormScreen({ navigation }) {
  const schedule = useSchedule();
  const { clock } = useServices();
  const { formatDateRange, formatShortDate } = useFormatters();
  const { isNew, form, baseline, draft, saveAndLeave } = useWorkplaceDraft();
  const currentPeriod = getPayPeriod(draft, useToday());
  const lastChangeDate = getTermsStartDate(draft);

  async function handleSubmit(fields) {
    const workplace = { ...draft, ...fields };
    const needsEffectiveDate =
      haveDifferentTerms(baseline, workplace) &&
      hasPastShifts(schedule, workplace.id, clock.getNow());
    if (needsEffectiveDate) navigation.navigate('EffectiveDate', { fields });
    else await saveAndLeave(workplace);
  }

  return (
    <FormScreen
      form={form}
      title={isNew ? workplaceStrings.newTitle : workplaceStrings.editTitle}
      submitLabel={workplaceStrings.save}
      onSubmit={handleSubmit}
    >
      <BasicFieldsCard
        rateHint={
          lastChangeDate && payHistoryStrings.latestTermsHint(formatShortDate(lastChangeDate))
        }
      />
      <Card isList>
        <ListRow
          icon="calendar-range-outline"
          title={payPeriodStrings.title}
          description={joinDetails(
            payPeriodStrings.types[draft.payPeriod],
            formatDateRange(currentPeriod),
          )}
          onPress={() => navigation.navigate('PayPeriod')}
        />
      </Card>
      <TermsCards />
      <Card isList>
        {lastChangeDate && (
          <ListRow
            icon="history"
            title={payHistoryStrings.title}
            description={payHistoryStrings.summary(
              draft.previousTerms.length,
              formatShortDate(lastChangeDate),
            )}
            onPress={() => navigation.navigate('PayHistory')}
          />
        )}
        <ListRow
          icon="palette-outline"
          title={workplaceStrings.shiftColors}
          description={describeTypeColors(draft.typeColors)}
          onPress={() => navigation.navigate('ShiftColors')}
        />
      </Card>
      {!isNew && <DeleteWorkplaceButton />}
    </FormScreen>
  );
}

function describeTypeColors(typeColors) {
  const changedCount = SHIFT_TYPES.filter(
    (type) => typeColors[type] !== DEFAULT_TYPE_COLORS[type],
  ).length;
  return changedCount === 0
    ? workplaceStrings.standardColors
    : workplaceStrings.changedColors(changedCount);
}
