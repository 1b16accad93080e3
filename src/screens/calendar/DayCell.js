import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { MARKER_ICONS } from '../../constants/shiftIcons.js';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants/tokens.js';
import { getDayOfMonth } from '../../domain/dates.js';
import { ShiftChip } from './ShiftChip.js';

/** From roomiest to tightest. A cell uses the first whose `minHeight` it has. */
const DENSITIES = [
  { minHeight: 70, maxChipCount: 2, hasCaption: true, numberSize: 22 },
  { minHeight: 60, maxChipCount: 2, hasCaption: true, numberSize: 18 },
  { minHeight: 52, maxChipCount: 2, hasCaption: false, numberSize: 16 },
  { minHeight: -Infinity, maxChipCount: 1, hasCaption: false, numberSize: 16 },
];

export function getCellDensity(cellHeight) {
  return DENSITIES.find((density) => cellHeight >= density.minHeight);
}

/** `day` is rebuilt for every change of the schedule, so props are compared by value. */
export const DayCell = memo(function DayCell({ day, density, isSelected, onPress }) {
  const { colors } = useTheme();
  const visibleChips = day.chips.slice(0, density.maxChipCount);
  const hiddenCount = day.chips.length - visibleChips.length;

  return (
    <Touchable
      aria-label={day.label}
      aria-selected={isSelected}
      onPress={() => onPress(day.date)}
      style={[
        styles.cell,
        day.isInMonth && { backgroundColor: colors.surface },
        isSelected && { borderColor: colors.primary },
      ]}
    >
      <DayNumber day={day} size={density.numberSize} />
      {day.markerKinds.map((kind) => (
        <Icon key={kind} {...MARKER_ICONS[kind]} size="xs" style={[styles.marker, styles[kind]]} />
      ))}
      {visibleChips.map((chip, chipIndex) => (
        <ShiftChip
          key={chipIndex}
          chip={chip}
          hasCaption={density.hasCaption && day.chips.length === 1}
          hiddenCount={chipIndex === visibleChips.length - 1 ? hiddenCount : 0}
        />
      ))}
    </Touchable>
  );
}, isEqual);

function DayNumber({ day, size }) {
  const { colors } = useTheme();
  const color = day.isInMonth ? 'onSurface' : 'onSurfaceVariant';
  return (
    <View
      style={[styles.number, { height: size }, day.isToday && { backgroundColor: colors.primary }]}
    >
      <Text
        variant={day.isInMonth ? 'captionStrong' : 'caption'}
        color={day.isToday ? 'onPrimary' : color}
        maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
        style={styles.numberText}
      >
        {getDayOfMonth(day.date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    gap: SPACING.xxs,
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm + 2,
  },
  number: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  numberText: { lineHeight: 16 },
  marker: { position: 'absolute', top: 1 },
  holiday: { left: 0 },
  payday: { right: 0 },
});
