import { Decimal } from './money.js';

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
