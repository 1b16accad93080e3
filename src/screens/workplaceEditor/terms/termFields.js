import { allowUnit, createAmountField } from '../../../components/form/fieldSchemas.js';
import { Decimal } from '../../../domain/money.js';
import { formatAmountInput } from '../../../i18n/formatNumbers.js';

export const MAX_TERM_NAME_LENGTH = 24;

export function createMultiplierField(bounds) {
  return allowUnit(/[x×]$/i, createAmountField({ bounds }));
}

/** Converts a stored amount to field text: "" for zero, and no added decimals for a percentage. */
export function toAmountText(amount, kind) {
  if (new Decimal(amount).isZero()) return '';
  return kind === 'percent' ? amount : formatAmountInput(amount);
}

/** Returns a zod preprocessor that accepts "15%" in `amountName` when `kindName` is "percent". */
export function allowPercentSign(kindName, amountName) {
  return (values) =>
    values[kindName] === 'percent'
      ? { ...values, [amountName]: values[amountName].replace(/%\s*$/, '') }
      : values;
}
