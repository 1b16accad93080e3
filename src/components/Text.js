import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../constants/tokens.js';

/** `variant` is a key of TEXT_STYLES, and `color` a theme role. `isTabular` aligns digits. */
export function Text({
  variant = 'body',
  color = 'onSurface',
  isTabular,
  isCentered,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      style={[
        styles[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
