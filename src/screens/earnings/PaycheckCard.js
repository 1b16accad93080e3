import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { ColorDot } from '../../components/ColorDot.js';
import { Hint } from '../../components/Hint.js';
import { Icon } from '../../components/Icon.js';
import {
  PaycheckBreakdown,
  usePaycheckDates,
} from '../../components/paycheck/PaycheckBreakdown.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens.js';
import { joinSpoken } from '../../i18n/formatText.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';

/** One workplace's pay period. `hasSummary` adds the dates and total, if the banner lacks them. */
export function PaycheckCard({ paycheck, hasSummary }) {
  const { workplace, period, earnings } = paycheck;
  const navigation = useNavigation();
  const dates = usePaycheckDates(paycheck);
  const shiftCount = shiftStrings.shiftCount(earnings.shiftCount);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinSpoken(workplace.name, dates, shiftCount)}
        onPress={() => navigation.navigate('Paycheck', { workplaceId: workplace.id, ...period })}
        style={styles.header}
      >
        <ColorDot color={workplace.color} />
        <View style={styles.titles}>
          <Text variant="subtitle">{workplace.name}</Text>
          {hasSummary && <Hint>{dates}</Hint>}
        </View>
        <Hint>{shiftCount}</Hint>
        <Icon name="chevron-right" size="md" />
      </Touchable>
      <PaycheckBreakdown paycheck={paycheck} hasTotal={hasSummary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.xxs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  titles: { flex: 1 },
});
