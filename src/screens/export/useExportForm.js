import { useEffect, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useToday } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { getMonth, getMonthRange } from '../../domain/dates.js';
import { resolveExportRange } from '../../domain/export/exportRange.js';
import { createExportReport } from '../../domain/export/exportReport.js';
import { exportStrings } from '../../i18n/exportStrings.js';

/** Returns the `form`, its current `values`, and their `report`, which is null for a bad range. */
export function useExportForm(initialFormat) {
  const schedule = useSchedule();
  const today = useToday();
  const form = useForm({
    resolver: validateValues,
    context: { schedule, today },
    defaultValues: {
      format: initialFormat,
      workplaceId: null,
      rangeKind: 'thisMonth',
      periodDate: today,
      ...getMonthRange(getMonth(today)),
      includesPay: false,
      includesNotes: false,
      alertMinutes: null,
    },
  });
  const values = useWatch({ control: form.control });
  const { workplaceId, rangeKind, periodDate, startDate, endDate } = values;

  const { report, rangeError } = useMemo(() => {
    const selection = { workplaceId, rangeKind, periodDate, startDate, endDate };
    const { range, error } = resolveExportRange(schedule, selection, today);
    const isPayPeriod = rangeKind === 'payPeriod';
    return {
      report: range ? createExportReport(schedule, { ...range, workplaceId, isPayPeriod }) : null,
      rangeError: error,
    };
  }, [schedule, today, workplaceId, rangeKind, periodDate, startDate, endDate]);

  // The error depends on several fields, and the form itself validates only the edited one.
  useEffect(() => {
    form.trigger();
  }, [form, rangeError]);

  return { form, values, report };
}

function validateValues(values, { schedule, today }) {
  const { error } = resolveExportRange(schedule, values, today);
  if (!error) return { values, errors: {} };
  const fieldName = values.rangeKind === 'custom' ? 'endDate' : 'rangeKind';
  const fieldError = { type: error, message: exportStrings.rangeErrors[error] };
  return { values: {}, errors: { [fieldName]: fieldError } };
}
