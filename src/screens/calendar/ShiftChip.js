import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { applyAlpha, getTextColorOn } from '../../constants/colors.js';
import { SHIFT_ICONS } from '../../constants/shiftIcons.js';
import { MAX_FONT_SCALE, RADIUS } from '../../constants/tokens.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';

/**
 * A badge in the type's colour over an edge in the workplace's. With `hasCaption`, a strip between
 * them holds the name or the start time. A positive `hiddenCount` replaces the icon with "+1".
 */
export function ShiftChip({ chip, hasCaption, hiddenCount }) {
  const { dark } = useTheme();
  const badgeTextColor = getTextColorOn(chip.color);
  const cancelledStyle = chip.isCancelled && styles.struckThrough;
  const stripColor = hasCaption && applyAlpha(chip.edgeColor, dark ? 0.42 : 0.16);

  return (
    <View
      style={[
        styles.chip,
        { borderColor: chip.edgeColor },
        hasCaption && [styles.captionedChip, { backgroundColor: stripColor }],
      ]}
    >
      <View testID="shift-badge" style={[styles.row, { backgroundColor: chip.color }]}>
        {hiddenCount === 0 && (
          <Icon name={SHIFT_ICONS[chip.type]} size="xs" color={badgeTextColor} />
        )}
        <ChipText variant="microStrong" style={[{ color: badgeTextColor }, cancelledStyle]}>
          {shiftStrings.typeBadges[chip.type]}
          {hiddenCount > 0 && ` +${hiddenCount}`}
        </ChipText>
      </View>
      {hasCaption && (
        <View style={styles.row}>
          <ChipText variant="micro" style={[styles.caption, cancelledStyle]}>
            {chip.caption}
          </ChipText>
        </View>
      )}
    </View>
  );
}

function ChipText(props) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.grid} {...props} />;
}

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    maxHeight: 24,
    borderBottomWidth: 3,
    borderRadius: RADIUS.sm - 1,
    overflow: 'hidden',
  },
  captionedChip: { maxHeight: 48 },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 1 },
  caption: { flexShrink: 1, paddingHorizontal: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});
