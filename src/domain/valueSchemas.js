import { z } from 'zod';
import { isWithinBounds } from './money.js';

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2999;
const SUPPORTED_YEAR = /^(19|2\d)/;
/** One pattern for format and year, as each zod check runs for thousands of shifts at launch. */
const TIMESTAMP_PATTERN = new RegExp(
  `(?=${SUPPORTED_YEAR.source})${z.regexes.datetime({ offset: true }).source}`,
);

export const idSchema = z.string().min(1);
export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR);
export const timeSchema = z.iso.time({ precision: -1 });
export const timestampSchema = z.stringFormat('timestamp', TIMESTAMP_PATTERN);
export const weekdaySchema = z.int().min(0).max(6);
export const colorSchema = z.string().regex(/^#([0-9a-f]{3}){1,2}$/i);

/** A non-negative decimal string. */
export const amountSchema = z.string().regex(/^\d{1,12}(\.\d{1,12})?$/, { abort: true });

export function createBoundedAmountSchema({ min, max }) {
  return amountSchema.refine(
    (value) => isWithinBounds(value, { min, max }),
    `Expected a value from ${min} to ${max}`,
  );
}
