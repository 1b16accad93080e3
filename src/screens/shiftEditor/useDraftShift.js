import { useWatch } from 'react-hook-form';

/** Returns the shift that the form would save, without its name and note, or null if invalid. */
export function useDraftShift(form, schema) {
  // `compute` causes a render only when its result differs, so typing a note causes none.
  return useWatch({
    control: form.control,
    compute: (values) => schema.safeParse({ ...values, customName: '', note: '' }).data ?? null,
  });
}
