import { Decimal as BaseDecimal } from 'decimal.js';

export const Decimal = BaseDecimal.clone({ precision: 40, rounding: BaseDecimal.ROUND_HALF_UP });
export const ZERO = new Decimal(0);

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

const CURRENCY_SYMBOLS = /^[$€£¥₹₱₩₦₪]|[$€£¥₹₱₩₦₪]$/;
const DECIMAL_POINT_FORMAT = /^(\d+\.?\d*|\.\d+|[1-9]\d{0,2}(,\d{3})+(\.\d*)?)$/;
const DECIMAL_COMMA_FORMAT = /^\d*,\d{1,2}$/;

/**
 * Converts typed `text` to a decimal string, or returns null when it is not an amount. A comma
 * before one or two final digits is a decimal separator, and before three digits it groups.
 * A common currency symbol, or `currencySymbol`, may come first or last.
 */
export function parseAmount(text, currencySymbol = '$') {
  const digits = removeCurrencySymbol(text.trim(), currencySymbol).trim();
  if (DECIMAL_COMMA_FORMAT.test(digits)) return new Decimal(digits.replace(',', '.')).toFixed();
  if (DECIMAL_POINT_FORMAT.test(digits)) return new Decimal(digits.replaceAll(',', '')).toFixed();
  return null;
}

function removeCurrencySymbol(text, currencySymbol) {
  if (text.startsWith(currencySymbol)) return text.slice(currencySymbol.length);
  if (text.endsWith(currencySymbol)) return text.slice(0, -currencySymbol.length);
  return text.replace(CURRENCY_SYMBOLS, '');
}
