import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';
import { ICON_SIZE } from '../constants/tokens.js';

export const ICON_FONT = MaterialCommunityIcons.font;

/** A decorative icon. `size` is a key of ICON_SIZE; `color` is a theme role or a colour value. */
export function Icon({ name, size = 'lg', color = 'onSurfaceVariant', style }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={ICON_SIZE[size]}
      color={colors[color] ?? color}
      style={style}
      aria-hidden
    />
  );
}
