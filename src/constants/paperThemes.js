// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme: importing either one
// bundles and loads every Paper component.
import { DefaultTheme } from 'react-native-paper';
import { applyAlpha, DARK_COLORS, LIGHT_COLORS } from './colors.js';
import { FONT_FAMILY } from './tokens.js';

/** Each Inter weight is its own font family, so `fontWeight` stays normal. */
function createFonts(baseFonts) {
  return Object.fromEntries(
    Object.entries(baseFonts).map(([variant, font]) => {
      const isRegular = variant === 'default' || variant.startsWith('body');
      const fontFamily = isRegular ? FONT_FAMILY.regular : FONT_FAMILY.semibold;
      return [variant, { ...font, fontFamily, fontWeight: 'normal', letterSpacing: 0 }];
    }),
  );
}

/** Derives the remaining Material roles from `colors`; none comes from Paper's default palette. */
function createPaperTheme(colors, { dark }) {
  const { surface } = colors;
  return {
    ...DefaultTheme,
    dark,
    fonts: createFonts(DefaultTheme.fonts),
    colors: {
      ...colors,
      onBackground: colors.onSurface,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.overtime,
      onTertiary: surface,
      tertiaryContainer: colors.overtimeContainer,
      onTertiaryContainer: colors.overtime,
      onErrorContainer: colors.error,
      surfaceDisabled: applyAlpha(colors.onSurface, 0.12),
      onSurfaceDisabled: applyAlpha(colors.onSurface, 0.38),
      shadow: '#000000',
      scrim: '#000000',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const PAPER_THEMES = {
  light: createPaperTheme(LIGHT_COLORS, { dark: false }),
  dark: createPaperTheme(DARK_COLORS, { dark: true }),
};
