import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ICON_SIZE } from '../constants/tokens.js';

export const ICON_FONT = MaterialCommunityIcons.font;

/**
 * A decorative icon, which can also sit inside a Text. `size` is a key of ICON_SIZE; `color` is a
 * theme role or a colour value. App loads the font, so no icon needs the library's own check for
 * it.
 */
export function Icon({ name, size = 'lg', color = 'onSurfaceVariant', style }) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles[size], { color: colors[color] ?? color }, style]}
    >
      {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(ICON_SIZE).map(([size, fontSize]) => [
      size,
      { fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize },
    ]),
  ),
);
