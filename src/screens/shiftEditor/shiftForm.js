import { z } from 'zod';
import { createAmountField, createTextField } from '../../components/form/fieldSchemas.js';
import {
  clearHiddenTemplateFields,
  createTemplateShape,
  findEqualTimesIssue,
  toTemplateFields,
} from '../../components/shiftForm/templateFields.js';
import { MAX_CUSTOM_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/shifts/shiftSchema.js';
import { countsAsHoursWorked, isCancelled } from '../../domain/shifts/shiftStatus.js';
import {
  findTimingError,
  getLocalTiming,
  updateTimestamps,
} from '../../domain/shifts/shiftTiming.js';
import { dateSchema } from '../../domain/valueSchemas.js';
import { formatAmountInput } from '../../i18n/formatNumbers.js';
import { shiftEditorStrings } from '../../i18n/shiftEditorStrings.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';

const TIMING_ISSUES = {
  endNotAfterStart: { field: 'endTime', message: shiftEditorStrings.endNotAfterStart },
  durationTooLong: { field: 'endTime', message: shiftEditorStrings.durationTooLong },
  breakTooLong: { field: 'breakMin', message: shiftStrings.breakTooLong },
};

/** `workplace` is undefined when it was lost; the form then requires choosing one. */
export function toShiftFields(shift, workplace) {
  const { date, startTime, endTime } = getLocalTiming(shift);
  const type = isCancelled(shift) ? 'Cancelled' : shift.type;
  return {
    ...toTemplateFields({ ...shift, type, startTime, endTime }),
    workplaceId: workplace?.id ?? null,
    date,
    isExtra: shift.isExtra,
    premiumIds: shift.premiumIds,
    bonus: formatAmountInput(shift.bonus),
    customName: shift.customName ?? '',
    note: shift.note,
  };
}

/** Returns a schema from form values to `baseShift` with those values applied. */
export function createShiftFormSchema(baseShift, currency) {
  const fieldsSchema = z.object({
    ...createTemplateShape(currency),
    workplaceId: z.string(shiftEditorStrings.workplaceRequired),
    date: dateSchema,
    isExtra: z.boolean(),
    premiumIds: z.array(z.string()),
    bonus: createAmountField({ currency, emptyValue: null }),
    customName: createTextField(MAX_CUSTOM_NAME_LENGTH),
    note: createTextField(MAX_NOTE_LENGTH),
  });

  return z.preprocess(clearHiddenFields, fieldsSchema).transform((fields, context) => {
    const shift = applyFields(baseShift, fields);
    const issue = findEqualTimesIssue(fields) ?? findTimingIssue(shift);
    if (issue) context.addIssue(issue);
    return shift;
  });
}

function clearHiddenFields(values) {
  const workedOnlyValues = { isExtra: false, premiumIds: [], bonus: '' };
  return {
    ...clearHiddenTemplateFields(values),
    ...(!countsAsHoursWorked(values) && workedOnlyValues),
  };
}

function applyFields(baseShift, fields) {
  const { workplaceId, breakMin, customName, note, type, onCallRate, isExtra, premiumIds, bonus } =
    fields;
  const shift = {
    ...baseShift,
    ...updateTimestamps(baseShift, fields),
    workplaceId,
    breakMin,
    customName: customName || null,
    note,
  };
  // Cancelling keeps the type and the pay fields, so that it can be reversed.
  if (type === 'Cancelled') return { ...shift, status: 'cancelled' };
  return { ...shift, status: 'scheduled', type, onCallRate, isExtra, premiumIds, bonus };
}

function findTimingIssue(shift) {
  const error = findTimingError(shift);
  if (!error) return null;
  const { field, message } = TIMING_ISSUES[error];
  return { code: 'custom', path: [field], message };
}
