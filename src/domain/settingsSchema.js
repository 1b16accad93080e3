import { z } from 'zod';
import { timestampSchema } from './valueSchemas.js';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];
export const MAX_CURRENCY_LENGTH = 4;

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).default('system'),
  weekStart: z.literal([0, 1]).default(0),
  currency: z.string().min(1).max(MAX_CURRENCY_LENGTH).default('$'),
  onboarded: z.boolean().default(false),
  lastBackupAt: timestampSchema.nullable().default(null),
});
