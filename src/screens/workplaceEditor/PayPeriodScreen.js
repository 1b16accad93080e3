import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../components/Card.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { DateTimeField } from '../../components/form/DateTimeField.js';
import { createIntegerField } from '../../components/form/fieldSchemas.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { TextField } from '../../components/form/TextField.js';
import { setFormValues } from '../../components/form/useSchemaForm.js';
import { Hint } from '../../components/Hint.js';
import { Notice } from '../../components/Notice.js';
import { useToday } from '../../contexts/ClockContext.js';
import { useSettings } from '../../contexts/DataContext.js';
import { getMonth, getWeekday, getWeekRange } from '../../domain/dates.js';
import { getPayday, getPayPeriod } from '../../domain/pay/payPeriods.js';
import { dateSchema, weekdaySchema } from '../../domain/valueSchemas.js';
import {
  MAX_PAYDAY_OFFSET_DAYS,
  PAY_PERIOD_TYPES,
} from '../../domain/workplaces/workplaceSchema.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { payPeriodStrings } from '../../i18n/termsStrings.js';
import { useDraftForm } from './useDraftForm.js';
import { WeekdayField } from './WeekdayField.js';
import { useDraftTerms } from './WorkplaceDraftContext.js';

const TYPE_OPTIONS = PAY_PERIOD_TYPES.map((value) => ({
  value,
  label: payPeriodStrings.types[value],
}));

function createSchema() {
  return z.object({
    payPeriod: z.enum(PAY_PERIOD_TYPES),
    periodAnchor: dateSchema,
    workweekStartWeekday: weekdaySchema.nullable(),
    paydayOffsetDays: createIntegerField({ min: 0, max: MAX_PAYDAY_OFFSET_DAYS, emptyValue: null }),
  });
}

function isMonthBased(payPeriod) {
  return payPeriod === 'semimonthly' || payPeriod === 'monthly';
}

export function PayPeriodScreen() {
  const { weekStart } = useSettings();
  const today = useToday();
  const { formatDate, formatDateRange } = useFormatters();
  const { terms: workplace, updateTerms } = useDraftTerms();
  const { form, schema, screenProps } = useDraftForm(
    createSchema,
    {
      payPeriod: workplace.payPeriod,
      periodAnchor: workplace.periodAnchor,
      workweekStartWeekday: workplace.workweekStartWeekday,
      paydayOffsetDays: String(workplace.paydayOffsetDays ?? ''),
    },
    updateTerms,
  );
  const values = useWatch({ control: form.control });
  const currentPeriod = getPayPeriod(values, today);
  const { data: validValues } = schema.safeParse(values);
  const payday = validValues && getPayday(validValues, currentPeriod);

  /** Returns the anchor and workweek to start from when switching between weeks and months. */
  function getStartingValues(payPeriod) {
    if (isMonthBased(payPeriod) === isMonthBased(workplace.payPeriod)) return workplace;
    return isMonthBased(payPeriod)
      ? { periodAnchor: `${getMonth(today)}-01`, workweekStartWeekday: weekStart }
      : { periodAnchor: getWeekRange(today, weekStart).startDate, workweekStartWeekday: null };
  }

  function handleTypeChange(payPeriod) {
    const isSameBasis = isMonthBased(payPeriod) === isMonthBased(values.payPeriod);
    const { periodAnchor, workweekStartWeekday } = isSameBasis
      ? values
      : getStartingValues(payPeriod);
    setFormValues(form, { payPeriod, periodAnchor, workweekStartWeekday });
  }

  return (
    <FormScreen title={payPeriodStrings.title} {...screenProps}>
      <Card title={payPeriodStrings.frequency}>
        <ChoiceChips
          label={payPeriodStrings.frequency}
          options={TYPE_OPTIONS}
          value={values.payPeriod}
          onChange={handleTypeChange}
        />
        <DateTimeField
          name="periodAnchor"
          mode="date"
          label={payPeriodStrings.anchor}
          hint={payPeriodStrings.currentPeriod(formatDateRange(currentPeriod))}
        />
        <TextField
          name="paydayOffsetDays"
          label={payPeriodStrings.paydayOffset}
          placeholder={payPeriodStrings.paydayPlaceholder}
          suffix={payPeriodStrings.paydayOffsetSuffix}
          hint={
            payday
              ? payPeriodStrings.paydayExample(formatDate(payday))
              : payPeriodStrings.paydayHint
          }
          inputMode="numeric"
        />
      </Card>
      <Card title={payPeriodStrings.workweek}>
        <WeekdayField
          name="workweekStartWeekday"
          label={payPeriodStrings.workweek}
          impliedWeekday={getWeekday(values.periodAnchor)}
        />
        <Hint>{payPeriodStrings.workweekHint}</Hint>
      </Card>
      <Notice message={payPeriodStrings.appliesToAllDates} />
    </FormScreen>
  );
}
