import { Decimal, roundToCents } from '../domain/money.js';
import { MINUTES_PER_HOUR } from '../domain/times.js';

/** "2494.50" → "2,494.50". Intl.NumberFormat would need a float, and is slow to start at launch. */
function groupDigits(decimalText) {
  return decimalText.replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

function prefixCurrency(decimalText, currency) {
  // A symbol that ends in a letter, such as "kr" or "CHF", needs a space before the digits.
  const separator = /[a-zł]$/i.test(currency) ? '\u00A0' : '';
  return currency + separator + groupDigits(decimalText);
}

/** "$2,494.00". `amount` is a Decimal or a decimal string. */
export function formatCurrency(amount, currency) {
  const rounded = roundToCents(amount);
  return (rounded.lessThan(0) ? '−' : '') + prefixCurrency(rounded.abs().toFixed(2), currency);
}

/** "$52.00" or "$77.0833": up to four decimals, so that hours × rate reproduces the amount. */
export function formatRate(rate, currency) {
  return prefixCurrency(formatAmountInput(new Decimal(rate).toDecimalPlaces(4)), currency);
}

/** "42.50": an amount as a money field shows it, with at least two decimals. Null gives "". */
export function formatAmountInput(amount) {
  if (amount === null) return '';
  const value = new Decimal(amount);
  return value.toFixed(Math.max(2, value.decimalPlaces()));
}

/** "940", "4.3k", "128k" or "1.2M", for chart labels. */
export function formatCompactAmount(amount) {
  const value = new Decimal(amount);
  if (value.lessThan('999.5')) return value.toFixed(0);
  if (value.lessThan('99950')) return `${value.dividedBy(1e3).toFixed(1)}k`;
  if (value.lessThan('999500')) return `${value.dividedBy(1e3).toFixed(0)}k`;
  return `${value.dividedBy(1e6).toFixed(1)}M`;
}

/** "11.5 h": decimal hours, as pay stubs have them. */
export function formatHours(minutes) {
  const hours = Math.round((minutes * 100) / MINUTES_PER_HOUR) / 100;
  return `${groupDigits(String(hours))} h`;
}

/** "11 h 30 min", "12 h" or "45 min". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "1 shift" or "2,500 shifts". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${groupDigits(String(count))} ${count === 1 ? singular : plural}`;
}
