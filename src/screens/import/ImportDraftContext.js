import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { useSchedule, useSettings } from '../../contexts/DataContext.js';
import { useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { isSameRange } from '../../domain/dates.js';
import { getDefaultImportWorkplaceId } from '../../domain/import/importDefaults.js';
import { parseCalendarEvents } from '../../serialization/calendarImport/parseCalendarEvents.js';
import { createImportFormSchema, getWorkplaceFields } from './importForm.js';

const ImportDraftContext = createContext(null);

/** Holds what the user decides about `file`, so that it survives moving between the two steps. */
export function ImportDraftProvider({ file, chooseFile, children }) {
  const navigation = useNavigation();
  const { currency } = useSettings();
  const filteredWorkplaceId = useWorkplaceFilter();
  const schedule = useSchedule();
  const [choices, setChoices] = useState(() => new Map());
  const [selection, setSelection] = useState(() => new Map());
  const [defaultValues] = useState(() => {
    const { events } = file.calendar;
    const workplaceId = getDefaultImportWorkplaceId(schedule, events, filteredWorkplaceId);
    return { ...file.range, ...getWorkplaceFields(schedule, workplaceId) };
  });

  const schema = useMemo(() => createImportFormSchema(currency), [currency]);
  const { form, leaveForm } = useSchemaForm(schema, defaultValues, {
    hasOtherEdits: choices.size + selection.size > 0,
  });
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  const range = useMemo(() => ({ startDate, endDate }), [startDate, endDate]);
  const calendar = useMemo(
    () => (isSameRange(range, file.range) ? file.calendar : parseCalendarEvents(file.text, range)),
    [file, range],
  );

  const draft = {
    fileName: file.name,
    chooseFile,
    form,
    range,
    calendar,
    choices,
    setChoices,
    selection,
    setSelection,
    leaveToCalendar: () => leaveForm(() => navigation.popTo('Tabs', { screen: 'Calendar' })),
  };
  return <ImportDraftContext value={draft}>{children}</ImportDraftContext>;
}

export function useImportDraft() {
  return useContext(ImportDraftContext);
}
