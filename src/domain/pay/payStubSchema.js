import { z } from 'zod';
import { amountSchema, dateSchema, idSchema } from '../valueSchemas.js';

const optionalAmountSchema = amountSchema.nullable().default(null);

export const payStubSchema = z
  .object({
    id: idSchema,
    workplaceId: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    grossPay: amountSchema,
    netPay: optionalAmountSchema,
    regularHours: optionalAmountSchema,
    overtimeHours: optionalAmountSchema,
    doubleTimeHours: optionalAmountSchema,
    holidayHours: optionalAmountSchema,
    nightHours: optionalAmountSchema,
    onCallHours: optionalAmountSchema,
    paidTimeOffHours: optionalAmountSchema,
  })
  .refine((payStub) => payStub.startDate <= payStub.endDate, 'Expected startDate <= endDate');
