import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { getTextColorOn } from '../../constants/colors.js';
import { getShiftColor } from '../../constants/shiftColors.js';
import { SHIFT_ICONS } from '../../constants/shiftIcons.js';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants/tokens.js';
import { getDayOfMonth } from '../../domain/dates.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { formatShortMonthName } from '../../i18n/formatDates.js';
import { joinSpoken } from '../../i18n/formatText.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';

/** One cell of the preview. `shift` is undefined on a day off. */
export function PreviewDay({ date, dayNumber, shift, hasOverlap, workplace }) {
  const { colors } = useTheme();
  const { formatLongDate } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const backgroundColor = shift ? getShiftColor(shift, workplace) : colors.surfaceVariant;
  const color = shift ? getTextColorOn(backgroundColor) : colors.onSurfaceVariant;
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE.grid, style: { color } };
  const dayOfMonth = getDayOfMonth(date);
  const hasMonthName = dayOfMonth === 1;
  const label = joinSpoken(
    rotationStrings.previewDay(dayNumber),
    formatLongDate(date),
    shift ? shiftStrings.typeNames[shift.type] : rotationStrings.off,
    hasOverlap && rotationStrings.overlapsShift,
  );

  return (
    <View accessible role="img" aria-label={label} style={[styles.cell, { backgroundColor }]}>
      {hasMonthName && (
        <Text variant="micro" {...textProps}>
          {formatShortMonthName(date)}
        </Text>
      )}
      <View style={[styles.content, (!isNarrow || hasMonthName) && styles.contentRow]}>
        {shift && <Icon name={SHIFT_ICONS[shift.type]} size="xs" color={color} />}
        <Text variant={shift ? 'captionStrong' : 'caption'} {...textProps}>
          {dayOfMonth}
        </Text>
      </View>
      {hasOverlap && (
        <View
          style={[
            styles.mark,
            { backgroundColor: colors.overtimeContainer, borderColor: colors.overtime },
          ]}
        >
          <Icon name="alert" size="xs" color="overtime" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 34,
    borderRadius: RADIUS.sm,
  },
  content: { alignItems: 'center' },
  contentRow: { flexDirection: 'row', gap: SPACING.xxs },
  mark: {
    position: 'absolute',
    top: -5,
    right: -5,
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});
