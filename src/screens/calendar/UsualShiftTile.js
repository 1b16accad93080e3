import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from '../../components/ColorDot.js';
import { FittedText } from '../../components/FittedText.js';
import { OptionTile } from '../../components/OptionTile.js';
import { ShiftIcon } from '../../components/ShiftIcon.js';
import { Text } from '../../components/Text.js';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants/tokens.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { joinSpoken } from '../../i18n/formatText.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';

export const UsualShiftTile = memo(function UsualShiftTile({
  usualShift,
  workplace,
  isSelected,
  onSelect,
}) {
  const { key, template } = usualShift;
  const { formatCompactTimeRange, formatTimeRange } = useFormatters();
  const typeName = shiftStrings.typeNames[template.type];
  const breakText = template.breakMin > 0 && shiftStrings.breakLength(template.breakMin);

  return (
    <OptionTile
      aria-label={joinSpoken(typeName, formatTimeRange(template), breakText, workplace.name)}
      color="surfaceVariant"
      style={styles.tile}
      isSelected={isSelected}
      onPress={() => onSelect(key)}
    >
      <ShiftIcon shift={template} workplace={workplace} />
      <View>
        <View style={styles.tileRow}>
          <FittedText variant="label">{typeName}</FittedText>
          <FittedText variant="small" color="onSurfaceVariant">
            {formatCompactTimeRange(template)}
          </FittedText>
        </View>
        <View style={styles.tileRow}>
          <ColorDot color={workplace.color} />
          <Text
            variant="small"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            style={styles.workplaceName}
          >
            {workplace.name}
          </Text>
        </View>
      </View>
    </OptionTile>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 6,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.lg,
  },
  tileRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  workplaceName: { maxWidth: 96 },
});
