import { useController } from 'react-hook-form';
import { ChoiceChips } from '../ChoiceChips.js';
import { Field } from './Field.js';

/** ChoiceChips for form field `name`. */
export function ChoiceField({ name, hint, ...chipProps }) {
  const { field } = useController({ name });
  return (
    <Field name={name} hint={hint}>
      <ChoiceChips value={field.value} onChange={field.onChange} {...chipProps} />
    </Field>
  );
}
