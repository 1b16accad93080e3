import { createContext, useContext, useMemo, useReducer } from 'react';
import { getMonth, toLocalDate } from '../domain/dates.js';
import { listActiveWorkplaces } from '../domain/workplaces/workplaceQueries.js';
import { useResumeEffect } from '../hooks/useResumeEffect.js';
import { useToday } from './ClockContext.js';
import { useSchedule } from './DataContext.js';
import { INITIAL_SELECTION, selectionReducer } from './selectionReducer.js';
import { useServices } from './ServicesContext.js';

const CalendarPositionContext = createContext(null);
const WorkplaceFilterContext = createContext(null);
const SelectionActionsContext = createContext(null);

/** Holds the calendar's month and day, and the workplace filter that all tabs share. */
export function SelectionProvider({ children }) {
  const { clock } = useServices();
  const today = useToday();
  const schedule = useSchedule();
  const [state, dispatch] = useReducer(selectionReducer, INITIAL_SELECTION);

  const actions = useMemo(() => {
    const dispatchAction = (type, fields) =>
      dispatch({ type, today: toLocalDate(clock.getNow()), ...fields });
    return {
      selectDate: (date) => dispatchAction('dateSelected', { date }),
      showMonth: (month) => dispatchAction('monthShown', { month }),
      showToday: () => dispatchAction('todayShown'),
      selectWorkplace: (workplaceId) => dispatchAction('workplaceSelected', { workplaceId }),
      showShift: (shift) => dispatchAction('shiftShown', { shift }),
    };
  }, [clock]);

  useResumeEffect(() => dispatch({ type: 'appResumed', today: toLocalDate(clock.getNow()) }));

  const month = state.month ?? getMonth(today);
  const selectedDate = state.date ?? (month === getMonth(today) ? today : `${month}-01`);
  const position = useMemo(() => ({ month, selectedDate }), [month, selectedDate]);
  const isFilterValid = listActiveWorkplaces(schedule).some(({ id }) => id === state.workplaceId);

  return (
    <SelectionActionsContext value={actions}>
      <WorkplaceFilterContext value={isFilterValid ? state.workplaceId : null}>
        <CalendarPositionContext value={position}>{children}</CalendarPositionContext>
      </WorkplaceFilterContext>
    </SelectionActionsContext>
  );
}

/** Returns `{ month, selectedDate }`. */
export function useCalendarPosition() {
  return useContext(CalendarPositionContext);
}

/** Returns the id of the filtered workplace, or null for all. */
export function useWorkplaceFilter() {
  return useContext(WorkplaceFilterContext);
}

/** `showShift(shift)` selects the shift's day and clears a filter that would hide it. */
export function useSelectionActions() {
  return useContext(SelectionActionsContext);
}
