import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { getContrastRatio, getTextColorOn, SHIFT_TYPE_COLORS, WORKPLACE_COLORS } from './colors.js';
import { PAPER_THEMES } from './paperThemes.js';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_ROLES = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'positive',
  'overtime',
  'night',
  'error',
];

const TEXT_ROLES_BY_BACKGROUND = {
  background: TEXT_ROLES,
  surface: TEXT_ROLES,
  surfaceVariant: TEXT_ROLES,
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer', 'onSurface', 'onSurfaceVariant', 'primary'],
  positiveContainer: ['onSurface', 'positive'],
  overtimeContainer: ['onSurface', 'overtime', 'primary'],
  errorContainer: ['onSurface', 'error'],
  inverseSurface: ['inverseOnSurface', 'inversePrimary'],
  bannerStart: ['onBanner', 'onBannerVariant'],
  bannerEnd: ['onBanner', 'onBannerVariant'],
};

describe.each([
  ['light', MD3LightTheme],
  ['dark', MD3DarkTheme],
])('the %s theme', (name, defaultTheme) => {
  const { colors } = PAPER_THEMES[name];

  test.each(Object.entries(TEXT_ROLES_BY_BACKGROUND))(
    'has readable text on %s',
    (background, textRoles) => {
      const failingRoles = textRoles.filter(
        (role) => getContrastRatio(colors[role], colors[background]) < MIN_TEXT_CONTRAST,
      );
      expect(failingRoles).toEqual([]);
    },
  );

  test('sets every Material role', () => {
    expect(Object.keys(defaultTheme.colors).filter((role) => !colors[role])).toEqual([]);
  });
});

test('every colour that a user can choose has readable text on it', () => {
  const palette = [...Object.values(SHIFT_TYPE_COLORS), ...Object.values(WORKPLACE_COLORS)];
  expect(
    palette.filter((color) => getContrastRatio(getTextColorOn(color), color) < MIN_TEXT_CONTRAST),
  ).toEqual([]);
});
