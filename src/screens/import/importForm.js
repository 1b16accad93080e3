import { z } from 'zod';
import {
  createTemplateShape,
  toTemplateFields,
} from '../../components/shiftForm/templateFields.js';
import { getDefaultImportTerms } from '../../domain/import/importDefaults.js';
import { dateSchema, idSchema } from '../../domain/valueSchemas.js';

export function createImportFormSchema(currency) {
  const { breakMin, onCallRate } = createTemplateShape(currency);
  return z.object({
    workplaceId: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    breakMin,
    onCallRate,
  });
}

/** Returns the form values that follow from the choice of a workplace. */
export function getWorkplaceFields(schedule, workplaceId) {
  const { breakMin, onCallRate } = toTemplateFields(getDefaultImportTerms(schedule, workplaceId));
  return { workplaceId, breakMin, onCallRate };
}
