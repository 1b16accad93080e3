import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon.js';
import { applyAlpha, getTextColorOn } from '../../constants/colors.js';
import { SHIFT_ICONS } from '../../constants/shiftIcons.js';
import { RADIUS, TEXT_STYLES } from '../../constants/tokens.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';

const THIN_SPACE = '\u2009';

/**
 * A badge in the type's colour over an edge in the workplace's. For a day's single shift, a strip
 * between them holds the name or the start time. A positive `hiddenCount` shows as "+1".
 */
export function ShiftChip({ chip, layout, isSingle, hiddenCount }) {
  const { colors, dark } = useTheme();
  const textColor = getTextColorOn(chip.color);
  const badge = hiddenCount > 0 ? `+${hiddenCount}` : shiftStrings.typeBadges[chip.type];
  const lineStyle = [
    { lineHeight: isSingle ? layout.singleChipLineHeight : layout.stackedChipLineHeight },
    chip.isCancelled && styles.struckThrough,
  ];

  return (
    <View
      style={[
        styles.chip,
        { borderBottomColor: chip.edgeColor, borderBottomWidth: layout.edgeHeight },
      ]}
    >
      <Text
        testID="shift-badge"
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.badge,
          badge.length > 2 && styles.longBadge,
          lineStyle,
          { color: textColor, backgroundColor: chip.color },
        ]}
      >
        <Icon name={SHIFT_ICONS[chip.type]} size="xs" color={textColor} />
        {THIN_SPACE + badge}
      </Text>
      {isSingle && layout.lineCount > 1 && (
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={[
            styles.caption,
            lineStyle,
            {
              color: colors.onSurface,
              backgroundColor: applyAlpha(chip.edgeColor, dark ? 0.42 : 0.16),
            },
          ]}
        >
          {chip.caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.sm - 1, overflow: 'hidden' },
  badge: { ...TEXT_STYLES.microStrong, textAlign: 'center' },
  longBadge: { fontSize: TEXT_STYLES.microStrong.fontSize - 1, letterSpacing: -0.2 },
  caption: { ...TEXT_STYLES.micro, paddingHorizontal: 1, textAlign: 'center' },
  struckThrough: { textDecorationLine: 'line-through' },
});
