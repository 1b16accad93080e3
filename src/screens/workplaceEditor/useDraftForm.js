import { useMemo } from 'react';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { useSettings } from '../../contexts/DataContext.js';
import { commonStrings } from '../../i18n/commonStrings.js';

/**
 * Sets up a screen that edits part of the workplace draft. Done passes the values that
 * `createSchema(currency)` parses to `onApply`, and goes back. Spread `screenProps` on FormScreen.
 */
export function useDraftForm(createSchema, defaultValues, onApply) {
  const { currency } = useSettings();
  const schema = useMemo(() => createSchema(currency), [createSchema, currency]);
  const { form, leaveForm } = useSchemaForm(schema, defaultValues);

  function handleSubmit(values) {
    onApply(values);
    leaveForm();
  }

  const screenProps = {
    form,
    exitButton: 'back',
    submitLabel: commonStrings.done,
    onSubmit: handleSubmit,
  };
  return { form, schema, leaveForm, screenProps };
}
