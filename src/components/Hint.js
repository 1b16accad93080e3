import { Text } from './Text.js';

/** Secondary, explanatory text. */
export function Hint(props) {
  return <Text variant="caption" color="onSurfaceVariant" {...props} />;
}
