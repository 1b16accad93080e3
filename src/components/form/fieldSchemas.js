// Schemas from typed text to stored values, with the messages that appear under the fields.
import { z } from 'zod';
import { Decimal, isWithinBounds } from '../../domain/money.js';
import { parseAmount } from '../../domain/parseAmount.js';
import { validationStrings } from '../../i18n/commonStrings.js';

const MAX_AMOUNT = '9999999.9999';
const MAX_DECIMAL_PLACES = 4;

export function createTextField(maxLength) {
  return z.string().trim().max(maxLength, validationStrings.tooLong(maxLength));
}

export function createNameField(maxLength) {
  return createTextField(maxLength).min(1, validationStrings.nameRequired);
}

/**
 * `parseText(text)` returns `{ value }` or `{ message }`; it gets no empty text with `emptyValue`.
 */
function createParsedField(parseText, emptyValue) {
  return z.string().transform((untrimmedText, context) => {
    const text = untrimmedText.trim();
    if (text === '' && emptyValue !== undefined) return emptyValue;
    const { value, message } = parseText(text);
    if (!message) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/**
 * Converts text to a decimal string. `currency` is the user's symbol. With `emptyValue` the field
 * is optional. `bounds` is an inclusive `{ min, max }`.
 */
export function createAmountField({ currency, emptyValue, bounds } = {}) {
  return createParsedField((text) => {
    const value = parseAmount(text, currency);
    const message = bounds ? findBoundsError(value, bounds) : findAmountError(text, value);
    return { value, message: message ?? findPrecisionError(value) };
  }, emptyValue);
}

function findAmountError(text, value) {
  if (text === '') return validationStrings.amountRequired;
  if (value === null) {
    return /^\D?[-−]/.test(text)
      ? validationStrings.amountNegative
      : validationStrings.amountInvalid;
  }
  return new Decimal(value).greaterThan(MAX_AMOUNT) ? validationStrings.amountTooLarge : null;
}

function findBoundsError(value, { min, max }) {
  const isValid = value !== null && isWithinBounds(value, { min, max });
  return isValid ? null : validationStrings.amountOutOfRange(min, max);
}

function findPrecisionError(value) {
  const isTooPrecise = new Decimal(value).decimalPlaces() > MAX_DECIMAL_PLACES;
  return isTooPrecise ? validationStrings.amountTooPrecise(MAX_DECIMAL_PLACES) : null;
}

/** Converts text to an integer from `min` to `max`. With `emptyValue` the field is optional. */
export function createIntegerField({ min, max, emptyValue }) {
  return createParsedField((text) => {
    const value = Number(text);
    const isValid = /^\d+$/.test(text) && value >= min && value <= max;
    return isValid ? { value } : { message: validationStrings.wholeNumberInvalid(min, max) };
  }, emptyValue);
}

/** Lets `field` accept a trailing unit that matches `unitPattern`, as in "15%" or "30 min". */
export function allowUnit(unitPattern, field) {
  return z
    .string()
    .transform((text) => text.trim().replace(unitPattern, ''))
    .pipe(field);
}
