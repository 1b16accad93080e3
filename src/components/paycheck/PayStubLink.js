import { useNavigation } from '@react-navigation/native';
import { useSchedule } from '../../contexts/DataContext.js';
import { comparePayStub, findPayStub } from '../../domain/pay/payStubs.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { describeComparison, payStubStrings } from '../../i18n/payStubStrings.js';
import { LinkButton } from '../LinkButton.js';

/** Opens the pay stub form, and shows the result of the check once a stub is saved. */
export function PayStubLink({ paycheck: { workplace, period, earnings } }) {
  const navigation = useNavigation();
  const { formatCurrency } = useFormatters();
  const payStub = findPayStub(useSchedule(), workplace.id, period);
  const handlePress = () =>
    navigation.navigate('PayStub', { workplaceId: workplace.id, ...period });
  if (!payStub) {
    return <LinkButton icon="file-compare" label={payStubStrings.check} onPress={handlePress} />;
  }

  const comparison = comparePayStub(payStub, earnings);
  return (
    <LinkButton
      icon={comparison.isMatch ? 'check-circle' : 'alert'}
      color={comparison.isMatch ? 'positive' : 'overtime'}
      label={describeComparison(comparison, formatCurrency)}
      onPress={handlePress}
    />
  );
}
