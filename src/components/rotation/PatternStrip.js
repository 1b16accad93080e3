import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../constants/tokens.js';
import { getCycleLength, listBlocks } from '../../domain/rotations/rotationPattern.js';

/** A longer pattern gets one segment per run, as one per day would be too narrow to see. */
const MAX_DAY_SEGMENT_COUNT = 28;

/**
 * The days on and off of `rotation`, or of a preset. `templateColors` has a colour for each
 * template. It is decorative, so its parent's label must describe the pattern.
 */
export function PatternStrip({ rotation, templateColors, height = SPACING.sm }) {
  const { colors } = useTheme();
  const runs = listBlocks(rotation)
    .flatMap(({ onDayCount, offDayCount, templateIndex }) => [
      { dayCount: onDayCount, color: templateColors[templateIndex] },
      { dayCount: offDayCount, color: colors.outlineVariant },
    ])
    .filter((run) => run.dayCount > 0);
  const segments =
    getCycleLength(runs.map((run) => run.dayCount)) > MAX_DAY_SEGMENT_COUNT
      ? runs
      : runs.flatMap(({ dayCount, color }) => Array(dayCount).fill({ dayCount: 1, color }));

  return (
    <View aria-hidden style={[styles.strip, { height }]}>
      {segments.map(({ dayCount, color }, index) => (
        <View key={index} style={[styles.segment, { flex: dayCount, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACING.xxs, overflow: 'hidden' },
  segment: { borderRadius: 3 },
});
