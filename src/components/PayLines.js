import { useFormatters } from '../hooks/useFormatters.js';
import { formatHours } from '../i18n/formatNumbers.js';
import { getPayLineName } from '../i18n/payStrings.js';
import { ValueRow } from './ValueRow.js';

/** A row of hours × rate = amount for each of the `lines` of an earnings result. */
export function PayLines({ lines }) {
  const { formatCurrency, formatRate } = useFormatters();
  return lines.map(({ kind, name, minutes, rate, amount }) => (
    <ValueRow
      key={`${kind}|${rate}|${name}`}
      label={getPayLineName({ kind, name })}
      detail={rate && `${formatHours(minutes)} × ${formatRate(rate)}`}
      value={formatCurrency(amount)}
    />
  ));
}
