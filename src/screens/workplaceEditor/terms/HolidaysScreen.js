import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../../components/Card.js';
import { DateTimePrompt } from '../../../components/DateTimePrompt.js';
import { FormScreen } from '../../../components/form/FormScreen.js';
import { IconButton } from '../../../components/IconButton.js';
import { LinkButton } from '../../../components/LinkButton.js';
import { CheckboxRow, ListRow } from '../../../components/ListRow.js';
import { useToday } from '../../../contexts/ClockContext.js';
import { getYear } from '../../../domain/dates.js';
import {
  COMMON_HOLIDAY_KEYS,
  getHolidayDate,
  isYearlyHoliday,
  YEARLY_HOLIDAY_KEYS,
} from '../../../domain/pay/holidays.js';
import { toggleItem } from '../../../domain/records.js';
import {
  HOLIDAY_MULTIPLIER_BOUNDS,
  workplaceSchema,
} from '../../../domain/workplaces/workplaceSchema.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { formatDate } from '../../../i18n/formatDates.js';
import { payStrings } from '../../../i18n/payStrings.js';
import { holidayStrings } from '../../../i18n/termsStrings.js';
import { useDraftForm } from '../useDraftForm.js';
import { useDraftTerms } from '../WorkplaceDraftContext.js';
import { MultiplierCard } from './MultiplierCard.js';
import { createMultiplierField } from './termFields.js';

function createSchema() {
  return workplaceSchema
    .pick({ holidays: true })
    .extend({ holidayMultiplier: createMultiplierField(HOLIDAY_MULTIPLIER_BOUNDS) });
}

export function HolidaysScreen({ route }) {
  const { terms, updateTerms } = useDraftTerms(route.params.termsIndex);
  const { form, screenProps } = useDraftForm(
    createSchema,
    { holidays: terms.holidays, holidayMultiplier: terms.holidayMultiplier },
    updateTerms,
  );
  const { field } = useController({ control: form.control, name: 'holidays' });
  const cardProps = {
    holidays: field.value,
    onToggle: (holiday) => field.onChange(toggleItem(field.value, holiday).sort()),
    onAdd: (holidays) => field.onChange([...new Set([...field.value, ...holidays])].sort()),
  };

  return (
    <FormScreen title={holidayStrings.title} {...screenProps}>
      <MultiplierCard
        name="holidayMultiplier"
        label={holidayStrings.multiplier}
        hint={holidayStrings.multiplierHint}
      />
      <YearlyHolidaysCard {...cardProps} />
      <CustomDatesCard {...cardProps} />
    </FormScreen>
  );
}

function YearlyHolidaysCard({ holidays, onToggle, onAdd }) {
  const year = getYear(useToday());
  const formatters = useFormatters();
  return (
    <Card title={holidayStrings.yearly} isList>
      <LinkButton
        icon="check-all"
        label={holidayStrings.selectCommon}
        onPress={() => onAdd(COMMON_HOLIDAY_KEYS)}
      />
      {YEARLY_HOLIDAY_KEYS.map((key) => (
        <CheckboxRow
          key={key}
          title={payStrings.holidayName(key)}
          description={formatters.formatDate(getHolidayDate(key, year))}
          isSelected={holidays.includes(key)}
          onPress={() => onToggle(key)}
        />
      ))}
    </Card>
  );
}

function CustomDatesCard({ holidays, onToggle, onAdd }) {
  const today = useToday();
  const [isPickingDate, setIsPickingDate] = useState(false);

  function handlePickDate(date) {
    setIsPickingDate(false);
    onAdd([date]);
  }

  return (
    <Card title={holidayStrings.customDates} isList>
      {holidays
        .filter((holiday) => !isYearlyHoliday(holiday))
        .map((date) => (
          <ListRow
            key={date}
            accessible={false}
            title={formatDate(date)}
            trailing={
              <IconButton
                icon="trash-can-outline"
                color="error"
                label={holidayStrings.removeDate(formatDate(date))}
                onPress={() => onToggle(date)}
              />
            }
          />
        ))}
      <LinkButton
        icon="plus"
        label={holidayStrings.addDate}
        onPress={() => setIsPickingDate(true)}
      />
      {isPickingDate && (
        <DateTimePrompt
          mode="date"
          title={holidayStrings.addDate}
          value={today}
          onConfirm={handlePickDate}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </Card>
  );
}
