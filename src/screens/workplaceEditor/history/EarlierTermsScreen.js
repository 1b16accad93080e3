import { z } from 'zod';
import { Card } from '../../../components/Card.js';
import { DeleteButton } from '../../../components/DeleteButton.js';
import { DateTimeField } from '../../../components/form/DateTimeField.js';
import { createAmountField } from '../../../components/form/fieldSchemas.js';
import { FormScreen } from '../../../components/form/FormScreen.js';
import { Hint } from '../../../components/Hint.js';
import { BaseRateField } from '../../../components/workplaceForm/BasicFieldsCard.js';
import { dateSchema } from '../../../domain/valueSchemas.js';
import { getTermsStartDate, removePreviousTerms } from '../../../domain/workplaces/termsHistory.js';
import { formatShortDate } from '../../../i18n/formatDates.js';
import { formatAmountInput } from '../../../i18n/formatNumbers.js';
import { payHistoryStrings } from '../../../i18n/termsStrings.js';
import { TermsCards } from '../terms/TermsCards.js';
import { useDraftForm } from '../useDraftForm.js';
import { useDraftTerms, useWorkplaceDraft } from '../WorkplaceDraftContext.js';

/** The entry's last day must stay between those of its neighbours. */
function createEndDateField(workplace, termsIndex) {
  const startDate = getTermsStartDate(workplace, termsIndex);
  const nextEndDate = workplace.previousTerms[termsIndex + 1]?.effectiveEndDate;
  return dateSchema.superRefine((date, context) => {
    if (startDate && date < startDate) {
      context.addIssue(payHistoryStrings.lastDayTooEarly(formatShortDate(startDate)));
    }
    if (nextEndDate && date >= nextEndDate) {
      context.addIssue(payHistoryStrings.lastDayTooLate(formatShortDate(nextEndDate)));
    }
  });
}

/** Corrects or removes the entry `route.params.termsIndex` of `previousTerms`. */
export function EarlierTermsScreen({ route }) {
  const { termsIndex } = route.params;
  const { draft, setDraft } = useWorkplaceDraft();
  const { terms, updateTerms } = useDraftTerms(termsIndex);
  const { leaveForm, screenProps } = useDraftForm(
    (currency) =>
      z.object({
        effectiveEndDate: createEndDateField(draft, termsIndex),
        baseRate: createAmountField({ currency }),
      }),
    { effectiveEndDate: terms.effectiveEndDate, baseRate: formatAmountInput(terms.baseRate) },
    updateTerms,
  );

  function handleRemove() {
    leaveForm();
    setDraft(removePreviousTerms(draft, termsIndex));
  }

  return (
    <FormScreen title={payHistoryStrings.earlierTitle} {...screenProps}>
      <Card>
        <DateTimeField name="effectiveEndDate" mode="date" label={payHistoryStrings.lastDay} />
        <BaseRateField />
      </Card>
      <TermsCards termsIndex={termsIndex} />
      <DeleteButton label={payHistoryStrings.removeEarlier} onPress={handleRemove} />
      <Hint isCentered>{payHistoryStrings.removeEarlierHint}</Hint>
    </FormScreen>
  );
}
