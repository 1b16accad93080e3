// The form fields of a shift template, shared by every form that makes shifts.
import { z } from 'zod';
import { shiftTypeSchema } from '../../domain/shifts/shiftSchema.js';
import { MINUTES_PER_DAY } from '../../domain/times.js';
import { timeSchema } from '../../domain/valueSchemas.js';
import { formatAmountInput } from '../../i18n/formatNumbers.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';
import { allowUnit, createAmountField, createIntegerField } from '../form/fieldSchemas.js';

const breakMinutesField = allowUnit(
  /m(in(ute)?s?)?$/i,
  createIntegerField({ min: 0, max: MINUTES_PER_DAY, emptyValue: 0 }),
);

/** Returns the zod shape of the fields that `toTemplateFields` fills. */
export function createTemplateShape(currency) {
  return {
    type: shiftTypeSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    isFullDay: z.boolean(),
    breakMin: breakMinutesField,
    onCallRate: createAmountField({ currency, emptyValue: null }),
  };
}

/** Converts a template to form values. */
export function toTemplateFields({ type, startTime, endTime, breakMin, onCallRate }) {
  return {
    type,
    startTime,
    endTime,
    isFullDay: startTime === endTime,
    breakMin: breakMin === 0 ? '' : String(breakMin),
    onCallRate: formatAmountInput(onCallRate),
  };
}

/** Blanks the on-call rate of other types before validation, as its field is then hidden. */
export function clearHiddenTemplateFields(values) {
  return values.type === 'OnCall' ? values : { ...values, onCallRate: '' };
}

/** Returns a zod issue when the times are equal without a confirmed 24-hour shift, else null. */
export function findEqualTimesIssue({ startTime, endTime, isFullDay }) {
  if (startTime !== endTime || isFullDay) return null;
  return { code: 'custom', path: ['endTime'], message: shiftStrings.equalTimes };
}
