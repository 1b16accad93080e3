import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../components/form/ChoiceField.js';
import { MoneyField } from '../../../components/form/MoneyField.js';
import { shiftStrings } from '../../../i18n/shiftStrings.js';
import { termsStrings } from '../../../i18n/termsStrings.js';

const KIND_OPTIONS = Object.entries(termsStrings.kinds).map(([value, label]) => ({ value, label }));
const UNIT_PROPS = {
  perHour: { suffix: shiftStrings.perHour },
  percent: { prefix: null, placeholder: '0', suffix: termsStrings.percentSuffix },
};

/** A differential's kind and amount, in the form fields `kindName` and `amountName`. */
export function DifferentialAmountFields({ kindName, amountName }) {
  const kind = useWatch({ name: kindName });
  return (
    <>
      <ChoiceField name={kindName} label={termsStrings.paidAs} options={KIND_OPTIONS} />
      <MoneyField name={amountName} label={termsStrings.amount} {...UNIT_PROPS[kind]} />
    </>
  );
}
