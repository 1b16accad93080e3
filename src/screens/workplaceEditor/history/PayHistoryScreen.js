import { Card } from '../../../components/Card.js';
import { LinkButton } from '../../../components/LinkButton.js';
import { ListRow } from '../../../components/ListRow.js';
import { getTermsStartDate } from '../../../domain/workplaces/termsHistory.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { formatDateRange, formatShortDate } from '../../../i18n/formatDates.js';
import { payHistoryStrings } from '../../../i18n/termsStrings.js';
import { workplaceStrings } from '../../../i18n/workplaceStrings.js';
import { DraftListScreen } from '../DraftListScreen.js';
import { useDraftTerms, useWorkplaceDraft } from '../WorkplaceDraftContext.js';

export function PayHistoryScreen({ navigation }) {
  const { draft, removeLatestChange } = useWorkplaceDraft();
  const { terms: latestTerms } = useDraftTerms();
  const { formatRate } = useFormatters();
  const describeRate = (terms) => workplaceStrings.hourlyRate(formatRate(terms.baseRate));
  const hasHistory = draft.previousTerms.length > 0;

  return (
    <DraftListScreen title={payHistoryStrings.title}>
      <Card title={payHistoryStrings.latest} isList>
        <ListRow
          icon="trending-up"
          title={describeDates(getTermsStartDate(draft), null)}
          description={describeRate(latestTerms)}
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
                description={describeRate(terms)}
                onPress={() => navigation.navigate('EarlierTerms', { termsIndex })}
              />
            ))
            .reverse()}
        </Card>
      )}
    </DraftListScreen>
  );
}

/** Either date is null where the terms are unbounded. */
function describeDates(startDate, endDate) {
  if (startDate && endDate) return formatDateRange({ startDate, endDate });
  if (startDate) return payHistoryStrings.fromDate(formatShortDate(startDate));
  return endDate
    ? payHistoryStrings.untilDate(formatShortDate(endDate))
    : payHistoryStrings.allDates;
}
