import { Card } from '../../../components/Card.js';
import { LinkButton } from '../../../components/LinkButton.js';
import { ListRow } from '../../../components/ListRow.js';
import { getTermsStartDate } from '../../../domain/workplaces/termsHistory.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { formatDateRange, formatShortDate } from '../../../i18n/formatDates.js';
import { payHistoryStrings } from '../../../i18n/termsStrings.js';
import { workplaceStrings } from '../../../i18n/workplaceStrings.js';
import { DraftListScreen } from '../DraftListScreen.js';
import { useTermGroups } from '../terms/useTermGroups.js';
import { useDraftTerms, useWorkplaceDraft } from '../WorkplaceDraftContext.js';

export function PayHistoryScreen({ navigation }) {
  const { draft, removeLatestChange } = useWorkplaceDraft();
  const { terms: latestTerms } = useDraftTerms();
  const describeTerms = useTermsDescriber([...draft.previousTerms, latestTerms]);
  const hasHistory = draft.previousTerms.length > 0;

  return (
    <DraftListScreen title={payHistoryStrings.title}>
      <Card title={payHistoryStrings.latest} isList>
        <ListRow
          icon="trending-up"
          title={describeDates(getTermsStartDate(draft), null)}
          description={describeTerms(latestTerms)}
        />
        {hasHistory && (
          <LinkButton
            icon="trash-can-outline"
            color="error"
            label={payHistoryStrings.removeLatest}
            onPress={removeLatestChange}
          />
        )}
      </Card>
      {hasHistory && (
        <Card title={payHistoryStrings.earlier} isList>
          {draft.previousTerms
            .map((terms, termsIndex) => (
              <ListRow
                key={termsIndex}
                icon="history"
                title={describeDates(getTermsStartDate(draft, termsIndex), terms.effectiveEndDate)}
                description={describeTerms(terms)}
                onPress={() => navigation.navigate('EarlierTerms', { termsIndex })}
              />
            ))
            .reverse()}
        </Card>
      )}
    </DraftListScreen>
  );
}

/** Returns `describeTerms(terms)`: the base rate, and each term that varies among `allTerms`. */
function useTermsDescriber(allTerms) {
  const { formatRate } = useFormatters();
  const varyingGroups = useTermGroups().filter(
    (group) => new Set(allTerms.map(group.describeTerms)).size > 1,
  );
  return (terms) =>
    [
      workplaceStrings.hourlyRate(formatRate(terms.baseRate)),
      ...varyingGroups.map((group) => `${group.title}: ${group.describeTerms(terms)}`),
    ].join('\n');
}

/** Either date is null where the terms are unbounded. */
function describeDates(startDate, endDate) {
  if (startDate && endDate) return formatDateRange({ startDate, endDate });
  if (startDate) return payHistoryStrings.fromDate(formatShortDate(startDate));
  return endDate
    ? payHistoryStrings.untilDate(formatShortDate(endDate))
    : payHistoryStrings.allDates;
}
