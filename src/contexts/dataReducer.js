export const INITIAL_DATA_STATE = {
  schedule: null,
  settings: null,
  loadError: null,
  corruptionReports: [],
  /** The data that each restore since launch replaced, oldest first. */
  restoreHistory: [],
};

export function dataReducer(state, action) {
  switch (action.type) {
    case 'loadStarted':
      return INITIAL_DATA_STATE;
    case 'loadSucceeded':
      return { ...state, ...action.data, corruptionReports: action.corruptionReports };
    case 'loadFailed':
      return { ...state, loadError: action.error };
    case 'saveSucceeded':
      return { ...state, ...action.data };
    case 'restoreSucceeded':
      return {
        ...state,
        corruptionReports: [],
        restoreHistory: [...state.restoreHistory, action.dataBeforeRestore],
      };
    case 'restoreUndone':
      return { ...state, restoreHistory: state.restoreHistory.slice(0, -1) };
    case 'corruptionDismissed':
      return { ...state, corruptionReports: [] };
    case 'appResumed':
      // The time zone may have changed. A new identity invalidates everything derived from it.
      return state.schedule ? { ...state, schedule: { ...state.schedule } } : state;
    default:
      throw new RangeError(`Unknown action type "${action.type}"`);
  }
}
