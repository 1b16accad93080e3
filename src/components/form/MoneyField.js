import { useSettings } from '../../contexts/DataContext.js';
import { TextField } from './TextField.js';

/** A TextField with the currency symbol and a decimal keypad. Pair it with `createAmountField`. */
export function MoneyField(props) {
  const { currency } = useSettings();
  return (
    <TextField
      prefix={currency}
      placeholder="0.00"
      inputMode="decimal"
      selectTextOnFocus
      {...props}
    />
  );
}
