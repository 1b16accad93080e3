import { Card } from '../../components/Card.js';
import { ColorDot } from '../../components/ColorDot.js';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { earningsStrings } from '../../i18n/earningsStrings.js';
import { formatHours } from '../../i18n/formatNumbers.js';
import { joinDetails, joinSpoken } from '../../i18n/formatText.js';

/** `totals` lists `{ workplace, earnings }`. An empty list renders nothing. */
export function WorkplaceTotalsCard({ totals }) {
  if (totals.length === 0) return null;
  return (
    <Card title={earningsStrings.byWorkplace} isList>
      {totals.map((total) => (
        <WorkplaceTotalRow key={total.workplace.id} {...total} />
      ))}
    </Card>
  );
}

function WorkplaceTotalRow({ workplace, earnings }) {
  const isLargeText = useIsLargeText();
  const amount = useFormatters().formatCurrency(earnings.grossPay);
  const hours = joinDetails(
    formatHours(earnings.workedMinutes),
    earnings.allOvertimeMinutes > 0 && earningsStrings.overtimeHours(earnings.allOvertimeMinutes),
  );

  return (
    <ListRow
      aria-label={joinSpoken(workplace.name, hours, amount)}
      leading={<ColorDot color={workplace.color} />}
      title={workplace.name}
      description={isLargeText ? joinDetails(amount, hours) : hours}
      trailing={
        !isLargeText && (
          <Text variant="bodyStrong" isTabular>
            {amount}
          </Text>
        )
      }
    />
  );
}
