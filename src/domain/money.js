import { Decimal as BaseDecimal } from 'decimal.js';

export const Decimal = BaseDecimal.clone({ precision: 40, rounding: BaseDecimal.ROUND_HALF_UP });
const ZERO = new Decimal(0);

// Division by 60 gives repeating decimals, so a sum that is exactly half a cent can compute as
// 0.00499…9. Digits past this position are division error and must not decide the rounding.
const EXACT_DECIMAL_PLACES = 24;

export function removeDivisionError(amount) {
  return amount.toDecimalPlaces(EXACT_DECIMAL_PLACES);
}

export function sumAmounts(amounts) {
  return amounts.reduce((total, amount) => total.plus(amount), ZERO);
}

/** Rounds half up. `amount` is a Decimal or a decimal string. For display only. */
export function roundToCents(amount) {
  // A sum of results of `removeDivisionError` carries their error in its last few digits.
  return new Decimal(amount).toDecimalPlaces(EXACT_DECIMAL_PLACES - 4).toDecimalPlaces(2);
}

export function isWithinBounds(amount, { min, max }) {
  return new Decimal(amount).gte(min) && new Decimal(amount).lte(max);
}
