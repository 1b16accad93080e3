import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens.js';
import { ColorDot } from './ColorDot.js';
import { Icon } from './Icon.js';
import { Selectable } from './Selectable.js';
import { Text } from './Text.js';

/** A pill inside a 44-point touch target. `role` is "radio", "checkbox" or "button". */
export function Chip({ label, dotColor, icon, isSelected, ...props }) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimaryContainer' : 'onSurface';

  return (
    <Selectable aria-label={label} isSelected={isSelected} style={styles.target} {...props}>
      <View
        style={[
          styles.pill,
          isSelected
            ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {dotColor && <ColorDot color={dotColor} />}
        {icon && <Icon name={icon} size="sm" color={contentColor} />}
        <Text
          variant="label"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 216, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
