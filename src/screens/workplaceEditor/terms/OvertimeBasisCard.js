import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Hint } from '../../../components/Hint.js';
import { RadioRow } from '../../../components/ListRow.js';
import { SPACING } from '../../../constants/tokens.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { overtimeStrings } from '../../../i18n/termsStrings.js';

/** Picks `otBasis`. `example` is the result of `calculateOvertimeExample`, and can be null. */
export function OvertimeBasisCard({ example, value, onChange }) {
  const { formatCurrency } = useFormatters();
  return (
    <Card title={overtimeStrings.basisTitle} isList role="radiogroup">
      {Object.entries(overtimeStrings.basisNames).map(([basis, name]) => (
        <RadioRow
          key={basis}
          title={name}
          description={
            example &&
            overtimeStrings.basisExample(
              formatCurrency(example.rates[basis]),
              example.differentialName,
            )
          }
          isSelected={basis === value}
          onPress={() => onChange(basis)}
        />
      ))}
      <Hint style={styles.hint}>{overtimeStrings.basisHint}</Hint>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: SPACING.md },
});
