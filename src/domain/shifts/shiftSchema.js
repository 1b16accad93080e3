import { z } from 'zod';
import { amountSchema, dateSchema, idSchema, timestampSchema } from '../valueSchemas.js';
import { findTimingError } from './shiftTiming.js';
import { SHIFT_TYPES } from './shiftTypes.js';

export const MAX_CUSTOM_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 200;

export const shiftTypeSchema = z.enum(SHIFT_TYPES);

export const shiftSchema = z
  .object({
    id: idSchema,
    workplaceId: idSchema,
    type: shiftTypeSchema,
    customName: z.string().max(MAX_CUSTOM_NAME_LENGTH).nullable().default(null),
    start: timestampSchema,
    end: timestampSchema,
    breakMin: z.uint32().default(0),
    isExtra: z.boolean().default(false),
    onCallRate: amountSchema.nullable().default(null),
    note: z.string().max(MAX_NOTE_LENGTH).default(''),
    rotationId: idSchema.nullable().default(null),
    overrideOf: dateSchema.nullable().default(null),
    status: z.enum(['scheduled', 'worked', 'cancelled']).default('scheduled'),
    premiumIds: z.array(idSchema).default([]),
    bonus: amountSchema.nullable().default(null),
    importKey: z.string().min(1).nullable().default(null),
    importTag: z.string().min(1).nullable().default(null),
  })
  .refine(
    (shift) => findTimingError(shift) === null,
    'Expected start < end, a duration of at most 24 hours, and breakMin < duration',
  );
