import { getMonth } from '../domain/dates.js';
import { getLocalStartDate } from '../domain/shifts/shiftTiming.js';

/**
 * A null `date` or `month` follows today; a null `workplaceId` means all workplaces. `changeDate`
 * is the day on which the user last changed `date` or `month`.
 */
export const INITIAL_SELECTION = { date: null, month: null, workplaceId: null, changeDate: null };

export function selectionReducer(state, action) {
  const changeDate = action.today;
  switch (action.type) {
    case 'dateSelected':
      return { ...state, changeDate, date: action.date };
    case 'monthShown':
      return { ...state, changeDate, date: null, month: action.month };
    case 'todayShown':
      return { ...state, date: null, month: null };
    case 'workplaceSelected':
      return { ...state, workplaceId: action.workplaceId };
    case 'shiftShown': {
      const date = getLocalStartDate(action.shift);
      const workplaceId = state.workplaceId === action.shift.workplaceId ? state.workplaceId : null;
      return { changeDate, date, month: getMonth(date), workplaceId };
    }
    case 'appResumed':
      // A selection made on an earlier day is stale.
      return state.changeDate === action.today ? state : { ...state, date: null, month: null };
    default:
      throw new RangeError(`Unknown action type "${action.type}"`);
  }
}
