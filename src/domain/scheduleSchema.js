import { z } from 'zod';
import { payStubSchema } from './pay/payStubSchema.js';
import { getOccurrenceKey } from './rotations/expandRotation.js';
import { exceptionSchema, rotationSchema } from './rotations/rotationSchema.js';
import { shiftSchema } from './shifts/shiftSchema.js';
import { workplaceSchema } from './workplaces/workplaceSchema.js';

const getId = (record) => record.id;

/** Each collection of a schedule, with its record schema and its records' unique key. */
export const COLLECTIONS = {
  workplaces: { recordSchema: workplaceSchema, getKey: getId },
  shifts: { recordSchema: shiftSchema, getKey: getId },
  rotations: { recordSchema: rotationSchema, getKey: getId },
  exceptions: {
    recordSchema: exceptionSchema,
    getKey: (exception) => getOccurrenceKey(exception.rotationId, exception.date),
  },
  payStubs: { recordSchema: payStubSchema, getKey: getId },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

function createCollectionSchema({ recordSchema, getKey }) {
  return z
    .array(recordSchema)
    .refine((records) => new Set(records.map(getKey)).size === records.length, 'Duplicate key')
    .default([]);
}

export const scheduleSchema = z.object(
  Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, createCollectionSchema(COLLECTIONS[name])]),
  ),
);
