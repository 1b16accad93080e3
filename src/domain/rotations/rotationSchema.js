import { z } from 'zod';
import { shiftTypeSchema } from '../shifts/shiftSchema.js';
import { countMinutesUntil } from '../times.js';
import { amountSchema, dateSchema, idSchema, timeSchema } from '../valueSchemas.js';
import { getCycleLength } from './rotationPattern.js';

export const MAX_CYCLE_DAYS = 366;

const templateSchema = z
  .object({
    type: shiftTypeSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    breakMin: z.int().min(0).default(0),
    onCallRate: amountSchema.nullable().default(null),
  })
  .refine(
    (template) => template.breakMin < countMinutesUntil(template.startTime, template.endTime),
    'Expected breakMin < duration',
  );

const patternSchema = z
  .array(z.int().min(1))
  .min(1)
  .refine(
    (pattern) => getCycleLength(pattern) <= MAX_CYCLE_DAYS,
    `Expected a cycle of at most ${MAX_CYCLE_DAYS} days`,
  );

const versionFields = {
  pattern: patternSchema,
  template: templateSchema,
  alternateTemplate: templateSchema.nullable().default(null),
  templateIndexes: z.array(z.literal([0, 1])).default([]),
  anchor: dateSchema,
  until: dateSchema.nullable().default(null),
};

/** Links the shift generated for `date` to a calendar event. */
const importLinkSchema = z.object({
  date: dateSchema,
  importKey: z.string().min(1),
  importTag: z.string().min(1),
});

export const rotationSchema = z.object({
  id: idSchema,
  workplaceId: idSchema,
  presetName: z.string().default(''),
  ...versionFields,
  previousVersions: z
    .array(z.object({ effectiveEndDate: dateSchema, ...versionFields }))
    .default([]),
  importLinks: z.array(importLinkSchema).default([]),
});

export const exceptionSchema = z.object({
  rotationId: idSchema,
  date: dateSchema,
  action: z.enum(['skip', 'replace']),
  replacementShiftId: idSchema.nullable().default(null),
});
