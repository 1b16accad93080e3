import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/tokens.js';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The gradient accent surface. Its content uses the "onBanner" colour roles. */
export function Banner({ style, children }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.bannerStart, colors.bannerEnd]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.banner, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.lg },
});
