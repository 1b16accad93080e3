export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 };
export const DURATION = { short: 100, medium: 150, long: 250 };
export const ICON_SIZE = { xs: 12, sm: 16, md: 20, lg: 24, xl: 44 };

export const MIN_TOUCH_SIZE = 44;
export const NARROW_SCREEN_WIDTH = 375;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** The largest text scale: in general, in bars of fixed height, and inside a calendar grid. */
export const MAX_FONT_SCALE = { content: 2, bar: 1.3, grid: 1.1 };

export const FONT_FAMILY = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold' };

function createTextStyle(weight, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily: FONT_FAMILY[weight], fontSize, lineHeight, letterSpacing };
}

export const TEXT_STYLES = {
  display: createTextStyle('semibold', 38, 46, -0.8),
  headline: createTextStyle('semibold', 24, 30, -0.4),
  titleLarge: createTextStyle('semibold', 20, 26, -0.2),
  title: createTextStyle('semibold', 18, 24, -0.2),
  subtitle: createTextStyle('semibold', 16, 22),
  body: createTextStyle('regular', 15, 21),
  bodyStrong: createTextStyle('semibold', 15, 21),
  label: createTextStyle('semibold', 14, 19),
  caption: createTextStyle('regular', 13, 18),
  captionStrong: createTextStyle('semibold', 13, 18),
  small: createTextStyle('regular', 12, 16),
  smallStrong: createTextStyle('semibold', 12, 16),
  micro: createTextStyle('regular', 11, 14),
  microStrong: createTextStyle('semibold', 11, 14),
};
