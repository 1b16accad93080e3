import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Banner } from '../../components/Banner.js';
import { FittedText } from '../../components/FittedText.js';
import { SPACING } from '../../constants/tokens.js';
import { useSchedule, useSettings } from '../../contexts/DataContext.js';
import { useCalendarPosition, useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { calculateCalendarTotals } from '../../domain/pay/calendarTotals.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { calendarStrings } from '../../i18n/calendarStrings.js';
import { formatDateRange } from '../../i18n/formatDates.js';
import { joinDetails, joinSpoken } from '../../i18n/formatText.js';

/** The gross of the selected day's week and pay period. */
export function TotalsBanner() {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const schedule = useSchedule();
  const { weekStart } = useSettings();
  const { selectedDate: date } = useCalendarPosition();
  const workplaceId = useWorkplaceFilter();
  const { week, period } = useMemo(
    () => calculateCalendarTotals(schedule, { date, weekStart, workplaceId }),
    [schedule, date, weekStart, workplaceId],
  );

  // The header shows the year, so ranges are formatted relative to the selected date.
  const formatLabel = (name, range) => joinDetails(name, range && formatDateRange(range, date));
  const hasSeveralPeriods = period.range === null && schedule.workplaces.length > 1;
  const periodNames = isNarrow ? calendarStrings.shortPeriodNames : calendarStrings.periodNames;
  const periodName = hasSeveralPeriods ? periodNames.several : periodNames.single;

  return (
    <Banner style={[styles.banner, isNarrow && styles.narrowBanner]}>
      <Total label={formatLabel(calendarStrings.week, week.range)} amount={week.grossPay} />
      <View style={[styles.divider, { backgroundColor: colors.bannerDivider }]} />
      <Total label={formatLabel(periodName, period.range)} amount={period.grossPay} />
    </Banner>
  );
}

function Total({ label, amount }) {
  const isNarrow = useIsNarrowScreen();
  const amountText = useFormatters().formatCurrency(amount);
  return (
    <View accessible aria-label={joinSpoken(label, amountText)} style={styles.total}>
      <FittedText variant={isNarrow ? 'micro' : 'small'} color="onBannerVariant">
        {label}
      </FittedText>
      <FittedText variant={isNarrow ? 'subtitle' : 'titleLarge'} color="onBanner">
        {amountText}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  narrowBanner: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: 6 },
  divider: { width: 1, marginVertical: SPACING.xxs },
  total: { flexGrow: 1, flexShrink: 1, minWidth: '38%' },
});
