import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Banner } from '../../components/Banner.js';
import { FittedText } from '../../components/FittedText.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/tokens.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { earningsStrings } from '../../i18n/earningsStrings.js';
import { joinSpoken } from '../../i18n/formatText.js';

/** The longest amount that fits the narrowest phone at display size: "$1,234,567.89". */
const MAX_DISPLAY_LENGTH = 13;

/** `unit` is "period", "week" or "year". `onReset` is null while the current one is shown. */
export function RangeBanner({ unit, title, amount, caption, onPrevious, onNext, onReset }) {
  const amountText = useFormatters().formatCurrency(amount);
  const titleText = (
    <FittedText variant="label" color="onBanner" style={styles.shrinking}>
      {title}
    </FittedText>
  );

  return (
    <Banner style={styles.banner}>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          color="onBanner"
          label={earningsStrings.previous[unit]}
          onPress={onPrevious}
        />
        {onReset ? <ResetButton onPress={onReset}>{titleText}</ResetButton> : titleText}
        <IconButton
          icon="chevron-right"
          color="onBanner"
          label={earningsStrings.next[unit]}
          onPress={onNext}
        />
      </View>
      <View accessible aria-live="polite" aria-label={joinSpoken(title, amountText, caption)}>
        <FittedText
          variant={amountText.length > MAX_DISPLAY_LENGTH ? 'headline' : 'display'}
          color="onBanner"
          isCentered
        >
          {amountText}
        </FittedText>
        <Text variant="caption" color="onBannerVariant" isCentered>
          {caption}
        </Text>
      </View>
    </Banner>
  );
}

function ResetButton({ onPress, children }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={earningsStrings.backToCurrent}
      onPress={onPress}
      style={styles.resetTarget}
    >
      <View style={[styles.resetPill, { borderColor: colors.bannerDivider }]}>
        {children}
        <Icon name="calendar-today" size="sm" color="onBanner" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.xs, paddingBottom: SPACING.lg },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  shrinking: { flexShrink: 1 },
  resetTarget: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  resetPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});
