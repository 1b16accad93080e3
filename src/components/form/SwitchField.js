import { useController } from 'react-hook-form';
import { SwitchRow } from '../ListRow.js';

/** `rules.deps` names other fields to validate again when the switch changes. */
export function SwitchField({ name, rules, ...rowProps }) {
  const { field } = useController({ name, rules });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
