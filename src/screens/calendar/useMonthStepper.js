import { useCallback } from 'react';
import { useCalendarPosition, useSelectionActions } from '../../contexts/SelectionContext.js';
import { addMonths } from '../../domain/dates.js';

/** Returns `stepMonth(monthCount)`, which shows an earlier or later month. */
export function useMonthStepper() {
  const { month } = useCalendarPosition();
  const { showMonth } = useSelectionActions();
  return useCallback((monthCount) => showMonth(addMonths(month, monthCount)), [month, showMonth]);
}
