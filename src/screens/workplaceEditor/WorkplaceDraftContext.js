import isEqual from 'fast-deep-equal';
import { createContext, useContext, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { setFormValues, useSchemaForm } from '../../components/form/useSchemaForm.js';
import {
  createBasicFieldsSchema,
  getEmptyBasicFields,
  toBasicFields,
} from '../../components/workplaceForm/basicFields.js';
import { useDataActions, useSchedule, useSettings } from '../../contexts/DataContext.js';
import { removeLatestTerms } from '../../domain/workplaces/termsHistory.js';
import { saveWorkplace } from '../../domain/workplaces/workplaceEdits.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { useWorkplaceFactory } from '../../hooks/useWorkplaceFactory.js';
import { formatAmountInput } from '../../i18n/formatNumbers.js';

const WorkplaceDraftContext = createContext(null);

/**
 * Holds an unsaved workplace for all of the editor's screens. `form` has the name, colour and base
 * rate as typed, and `draft` has everything else. `baseline` has the terms before the edit.
 */
export function WorkplaceDraftProvider({ workplaceId, children }) {
  const schedule = useSchedule();
  const { currency } = useSettings();
  const { updateSchedule } = useDataActions();
  const createNewWorkplace = useWorkplaceFactory();
  const isNew = workplaceId === undefined;

  const [initialFields] = useState(() =>
    isNew ? getEmptyBasicFields(schedule) : toBasicFields(findWorkplace(schedule, workplaceId)),
  );
  const [initialDraft] = useState(() =>
    isNew
      ? createNewWorkplace({ ...initialFields, baseRate: '0' })
      : findWorkplace(schedule, workplaceId),
  );
  const [baseline, setBaseline] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const schema = useMemo(() => createBasicFieldsSchema(currency), [currency]);
  const { form, leaveForm } = useSchemaForm(schema, initialFields, {
    hasOtherEdits: !isEqual(draft, initialDraft),
  });

  async function saveAndLeave(workplace) {
    if (await updateSchedule((current) => saveWorkplace(current, workplace))) leaveForm();
  }

  function removeLatestChange() {
    const nextDraft = removeLatestTerms(draft);
    setDraft(nextDraft);
    setBaseline(nextDraft);
    setFormValues(form, { baseRate: formatAmountInput(nextDraft.baseRate) });
  }

  const value = {
    isNew,
    form,
    schema,
    baseline,
    draft,
    setDraft,
    saveAndLeave,
    leaveForm,
    removeLatestChange,
  };
  return <WorkplaceDraftContext value={value}>{children}</WorkplaceDraftContext>;
}

export function useWorkplaceDraft() {
  return useContext(WorkplaceDraftContext);
}

/**
 * Returns the entry `termsIndex` of the draft's `previousTerms`, or without it the latest terms.
 */
export function useDraftTerms(termsIndex) {
  const { form, schema, draft, setDraft } = useWorkplaceDraft();
  const baseRateText = useWatch({ control: form.control, name: 'baseRate' });

  if (termsIndex === undefined) {
    const baseRate = schema.shape.baseRate.safeParse(baseRateText).data ?? draft.baseRate;
    return {
      terms: { ...draft, baseRate },
      updateTerms: (fields) => setDraft({ ...draft, ...fields }),
    };
  }

  function updateTerms(fields) {
    const previousTerms = draft.previousTerms.map((entry, index) =>
      index === termsIndex ? { ...entry, ...fields } : entry,
    );
    setDraft({ ...draft, previousTerms });
  }
  // The entry is missing while its screen closes after removing it.
  return { terms: draft.previousTerms[termsIndex] ?? draft, updateTerms };
}
