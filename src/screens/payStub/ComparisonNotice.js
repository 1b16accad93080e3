import { useWatch } from 'react-hook-form';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { roundToCents } from '../../domain/money.js';
import { comparePayStub, STUB_HOUR_KINDS } from '../../domain/pay/payStubs.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { formatHours } from '../../i18n/formatNumbers.js';
import { getPayLineName } from '../../i18n/payStrings.js';
import { describeComparison, payStubStrings } from '../../i18n/payStubStrings.js';

/** Compares the form's values with `earnings` as they are typed. */
export function ComparisonNotice({ schema, earnings }) {
  const { formatCurrency } = useFormatters();
  const { success, data: payStub } = schema.safeParse(useWatch());
  if (!success) return null;

  const comparison = comparePayStub(payStub, earnings);
  return (
    <Notice
      tone={comparison.isMatch ? 'success' : 'warning'}
      title={describeComparison(comparison, formatCurrency)}
      message={getAdvice(payStub, comparison, earnings)}
    >
      {comparison.hourDifferences.map(({ kind, stubMinutes, estimatedMinutes }) => (
        <Text key={kind} variant="caption">
          {payStubStrings.hourDifference(
            payStubStrings.hourLabels[kind],
            formatHours(stubMinutes),
            formatHours(estimatedMinutes),
          )}
        </Text>
      ))}
    </Notice>
  );
}

function getAdvice(payStub, { isMatch, hourDifferences, grossDifference }, { lines }) {
  if (isMatch || hourDifferences.length > 0) return null;
  const missingLine = lines.find((line) =>
    roundToCents(line.amount).plus(grossDifference).isZero(),
  );
  if (missingLine) return payStubStrings.missingLineHint(getPayLineName(missingLine));

  const hasHours = STUB_HOUR_KINDS.some(({ hoursField }) => payStub[hoursField] !== null);
  return hasHours ? payStubStrings.hoursMatchHint : payStubStrings.enterHoursHint;
}
