import { createContext, useContext, useEffect, useMemo, useReducer, useState } from 'react';
import { settingsSchema } from '../domain/settingsSchema.js';
import { useResumeEffect } from '../hooks/useResumeEffect.js';
import { createRepository } from '../services/storage/repository.js';
import { createDataActions } from './dataActions.js';
import { dataReducer, INITIAL_DATA_STATE } from './dataReducer.js';
import { useServices } from './ServicesContext.js';

// Separate contexts, so that a save renders only the components that read what it changed.
const ScheduleContext = createContext(null);
const SettingsContext = createContext(null);
const LoadStatusContext = createContext(null);
const DataActionsContext = createContext(null);

export function DataProvider({ children }) {
  const { storage, getDeviceLocale } = useServices();
  const [state, dispatch] = useReducer(dataReducer, INITIAL_DATA_STATE);
  const [actions] = useState(() => {
    const defaultSettings = settingsSchema.parse({ weekStart: getDeviceLocale().weekStart });
    return createDataActions(createRepository(storage, defaultSettings), dispatch);
  });

  useEffect(() => {
    actions.loadData();
  }, [actions]);

  useResumeEffect(() => dispatch({ type: 'appResumed' }));

  const { schedule, settings, loadError, corruptionReports } = state;
  const dataBeforeRestore = state.restoreHistory.at(-1);
  const isLoaded = schedule !== null;
  const loadStatus = useMemo(
    () => ({ isLoaded, loadError, corruptionReports, dataBeforeRestore }),
    [isLoaded, loadError, corruptionReports, dataBeforeRestore],
  );

  return (
    <DataActionsContext value={actions}>
      <LoadStatusContext value={loadStatus}>
        <SettingsContext value={settings}>
          <ScheduleContext value={schedule}>{children}</ScheduleContext>
        </SettingsContext>
      </LoadStatusContext>
    </DataActionsContext>
  );
}

/** Null until the data has loaded; screens render only after that. */
export function useSchedule() {
  return useContext(ScheduleContext);
}

/** Null until the data has loaded; screens render only after that. */
export function useSettings() {
  return useContext(SettingsContext);
}

/** Returns `{ isLoaded, loadError, corruptionReports, dataBeforeRestore }`. */
export function useLoadStatus() {
  return useContext(LoadStatusContext);
}

/** Returns the result of `createDataActions`. Its functions keep their identity. */
export function useDataActions() {
  return useContext(DataActionsContext);
}
