import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { MARKER_ICONS } from '../../constants/shiftIcons.js';
import { RADIUS } from '../../constants/tokens.js';
import { getDayOfMonth } from '../../domain/dates.js';
import { CELL_BORDER_WIDTH } from './cellLayout.js';
import { ShiftChip } from './ShiftChip.js';

const NUMBER_WIDTH = 22;

/** `day` and `layout` are rebuilt for every change of the schedule, so props compare by value. */
export const DayCell = memo(function DayCell({ day, layout, isSelected, onPress }) {
  const { colors } = useTheme();
  const visibleChips = day.chips.slice(0, layout.lineCount);
  const hiddenCount = day.chips.length - visibleChips.length;
  const numberColor = day.isInMonth ? 'onSurface' : 'onSurfaceVariant';

  return (
    <Touchable
      aria-label={day.label}
      aria-selected={isSelected}
      onPress={() => onPress(day.date)}
      style={[
        styles.cell,
        { gap: layout.gap },
        day.isInMonth && { backgroundColor: colors.surface },
        isSelected && { borderColor: colors.primary },
      ]}
    >
      <Text
        variant={day.isInMonth ? 'captionStrong' : 'caption'}
        color={day.isToday ? 'onPrimary' : numberColor}
        allowFontScaling={false}
        style={[
          styles.number,
          { lineHeight: layout.numberHeight },
          day.isToday && [styles.today, { backgroundColor: colors.primary }],
        ]}
      >
        {getDayOfMonth(day.date)}
      </Text>
      {day.markerKinds.map((kind) => (
        <Icon key={kind} {...MARKER_ICONS[kind]} size="xs" style={[styles.marker, styles[kind]]} />
      ))}
      {visibleChips.map((chip, chipIndex) => (
        <ShiftChip
          key={chipIndex}
          chip={chip}
          layout={layout}
          isSingle={day.chips.length === 1}
          hiddenCount={chipIndex === visibleChips.length - 1 ? hiddenCount : 0}
        />
      ))}
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    borderWidth: CELL_BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm + CELL_BORDER_WIDTH,
  },
  number: { alignSelf: 'center', width: NUMBER_WIDTH, textAlign: 'center' },
  today: { borderRadius: NUMBER_WIDTH / 2, overflow: 'hidden' },
  marker: { position: 'absolute', top: 0 },
  holiday: { left: -1 },
  payday: { right: -1 },
});
