// The form fields that every workplace needs: name, colour and base rate.
import { z } from 'zod';
import { WORKPLACE_COLORS } from '../../constants/colors.js';
import { colorSchema } from '../../domain/valueSchemas.js';
import { listActiveWorkplaces } from '../../domain/workplaces/workplaceQueries.js';
import { MAX_WORKPLACE_NAME_LENGTH } from '../../domain/workplaces/workplaceSchema.js';
import { formatAmountInput } from '../../i18n/formatNumbers.js';
import { createAmountField, createNameField } from '../form/fieldSchemas.js';

export function createBasicFieldsSchema(currency) {
  return z.object({
    name: createNameField(MAX_WORKPLACE_NAME_LENGTH),
    color: colorSchema,
    baseRate: createAmountField({ currency }),
  });
}

export function toBasicFields({ name, color, baseRate }) {
  return { name, color, baseRate: formatAmountInput(baseRate) };
}

/** Returns the form values for a new workplace, with a colour that is unused if possible. */
export function getEmptyBasicFields(schedule) {
  const usedColors = listActiveWorkplaces(schedule).map((workplace) => workplace.color);
  const palette = Object.values(WORKPLACE_COLORS);
  const color =
    palette.find((candidate) => !usedColors.includes(candidate)) ??
    palette[usedColors.length % palette.length];
  return { name: '', color, baseRate: '' };
}
