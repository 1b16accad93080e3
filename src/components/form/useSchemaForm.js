import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { createSchemaResolver } from './schemaResolver.js';

/**
 * Returns `{ form, leaveForm }`: a react-hook-form validated by the zod `schema`, on a screen that
 * asks before it discards edits, including `hasOtherEdits` held outside the form. See
 * `useDiscardGuard` for `leaveForm`.
 */
export function useSchemaForm(schema, defaultValues, { hasOtherEdits = false } = {}) {
  const form = useForm({ resolver: createSchemaResolver(schema), defaultValues });
  const leaveForm = useDiscardGuard(form.formState.isDirty || hasOtherEdits);
  return { form, leaveForm };
}

/** Sets several fields as if the user had edited them. */
export function setFormValues(form, values) {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name, value, { shouldDirty: true });
  }
  const invalidNames = Object.keys(form.getValues()).filter(
    (name) => form.getFieldState(name).invalid,
  );
  if (invalidNames.length > 0) form.trigger(invalidNames);
}
