import { z } from 'zod';
import { YEARLY_HOLIDAY_KEYS } from '../pay/holidays.js';
import { OVERTIME_RULES } from '../pay/overtimeRules.js';
import { DEFAULT_TYPE_COLORS, SHIFT_TYPES } from '../shifts/shiftTypes.js';
import {
  amountSchema,
  colorSchema,
  createBoundedAmountSchema,
  dateSchema,
  idSchema,
  timeSchema,
  timestampSchema,
  weekdaySchema,
} from '../valueSchemas.js';

export const MAX_WORKPLACE_NAME_LENGTH = 40;
export const OVERTIME_MULTIPLIER_BOUNDS = { min: '1', max: '3' };
export const HOLIDAY_MULTIPLIER_BOUNDS = { min: '1.5', max: '3' };
export const MAX_PAYDAY_OFFSET_DAYS = 90;
export const PAY_PERIOD_TYPES = ['weekly', 'biweekly', 'semimonthly', 'monthly'];

const differentialKindSchema = z.enum(['perHour', 'percent']);

const differentialSchema = z
  .object({
    id: idSchema,
    name: z.string().min(1),
    kind: differentialKindSchema,
    amount: amountSchema,
    startWeekday: weekdaySchema.nullable().default(null),
    startTime: timeSchema,
    endWeekday: weekdaySchema.nullable().default(null),
    endTime: timeSchema,
  })
  .refine(
    ({ startWeekday, endWeekday }) => (startWeekday === null) === (endWeekday === null),
    'Expected startWeekday and endWeekday to be both null or both set',
  );

const premiumSchema = z.object({ id: idSchema, name: z.string().min(1), hourlyRate: amountSchema });

const payTermFields = {
  baseRate: amountSchema,
  nightDiffKind: differentialKindSchema.default('perHour'),
  nightDiff: amountSchema.default('0'),
  nightStart: timeSchema.default('19:00'),
  nightEnd: timeSchema.default('07:00'),
  otMultiplier: createBoundedAmountSchema(OVERTIME_MULTIPLIER_BOUNDS).default('1.5'),
  otRule: z.enum(Object.keys(OVERTIME_RULES)).default('weekly40'),
  otBasis: z.enum(['baseRate', 'regularRate']).default('baseRate'),
  differentials: z.array(differentialSchema).default([]),
  premiums: z.array(premiumSchema).default([]),
  holidays: z.array(z.union([z.enum(YEARLY_HOLIDAY_KEYS), dateSchema])).default([]),
  holidayMultiplier: createBoundedAmountSchema(HOLIDAY_MULTIPLIER_BOUNDS).default('1.5'),
  weeklyStipend: amountSchema.default('0'),
};

/** The workplace fields that `previousTerms` keeps a history of. */
export const PAY_TERM_NAMES = Object.keys(payTermFields);

const previousTermsSchema = z
  .array(z.object({ effectiveEndDate: dateSchema, ...payTermFields }))
  .refine(
    (entries) =>
      entries.every(
        (entry, index) =>
          index === 0 || entries[index - 1].effectiveEndDate <= entry.effectiveEndDate,
      ),
    'Expected ascending effectiveEndDate values',
  );

const typeColorsSchema = z.object(
  Object.fromEntries(
    SHIFT_TYPES.map((type) => [type, colorSchema.default(DEFAULT_TYPE_COLORS[type])]),
  ),
);

export const workplaceSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_WORKPLACE_NAME_LENGTH),
  color: colorSchema,
  typeColors: typeColorsSchema.default(DEFAULT_TYPE_COLORS),
  ...payTermFields,
  previousTerms: previousTermsSchema.default([]),
  payPeriod: z.enum(PAY_PERIOD_TYPES).default('biweekly'),
  periodAnchor: dateSchema,
  workweekStartWeekday: weekdaySchema.nullable().default(null),
  paydayOffsetDays: z.int().min(0).max(MAX_PAYDAY_OFFSET_DAYS).nullable().default(null),
  createdAt: timestampSchema,
  archivedAt: timestampSchema.nullable().default(null),
});
