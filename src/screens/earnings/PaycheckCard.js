import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { ColorDot } from '../../components/ColorDot.js';
import { Hint } from '../../components/Hint.js';
import { Icon } from '../../components/Icon.js';
import { LinkButton } from '../../components/LinkButton.js';
import { PaycheckBreakdown } from '../../components/paycheck/PaycheckBreakdown.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { usePaycheckDates } from '../../hooks/usePaycheckDates.js';
import { earningsStrings } from '../../i18n/earningsStrings.js';
import { joinSpoken } from '../../i18n/formatText.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';

/** One workplace's pay period. `hasSummary` adds the dates and total, if the banner lacks them. */
export function PaycheckCard({ paycheck, hasSummary }) {
  const { workplace, period, earnings } = paycheck;
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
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
        {!isLargeText && <Hint>{shiftCount}</Hint>}
        <Icon name="chevron-right" size="md" />
      </Touchable>
      <PaycheckBreakdown paycheck={paycheck} hasTotal={hasSummary}>
        {isUnconfigured(workplace) && (
          <LinkButton
            icon="tune-variant"
            label={earningsStrings.setUpPay}
            onPress={() => navigation.navigate('WorkplaceEditor', { workplaceId: workplace.id })}
          />
        )}
      </PaycheckBreakdown>
    </Card>
  );
}

/** A workplace from the welcome screen has only a rate; its pay period is a guess. */
function isUnconfigured({ archivedAt, nightDiff, differentials, paydayOffsetDays }) {
  return (
    archivedAt === null &&
    nightDiff === '0' &&
    differentials.length === 0 &&
    paydayOffsetDays === null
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
