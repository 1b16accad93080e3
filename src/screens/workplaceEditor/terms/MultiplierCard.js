import { Card } from '../../../components/Card.js';
import { TextField } from '../../../components/form/TextField.js';
import { overtimeStrings } from '../../../i18n/termsStrings.js';

export function MultiplierCard(fieldProps) {
  return (
    <Card>
      <TextField
        suffix={overtimeStrings.multiplierSuffix}
        inputMode="decimal"
        selectTextOnFocus
        {...fieldProps}
      />
    </Card>
  );
}
