import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { DEFAULT_TYPE_COLORS } from '../domain/shifts/shiftTypes.js';

extend([a11yPlugin]);

const NEAR_BLACK = '#14181F';
const WHITE = '#FFFFFF';

const BANNER_COLORS = {
  bannerStart: '#1769C2',
  bannerEnd: '#0D47A1',
  onBanner: WHITE,
  onBannerVariant: '#E6F0FC',
  bannerDivider: 'rgba(255, 255, 255, 0.28)',
};

export const LIGHT_COLORS = {
  ...BANNER_COLORS,
  background: '#F4F7FB',
  surface: WHITE,
  surfaceVariant: '#EBF0F7',
  onSurface: NEAR_BLACK,
  onSurfaceVariant: '#59616E',
  outline: '#7C8594',
  outlineVariant: '#DCE2EA',
  primary: '#1565C0',
  onPrimary: WHITE,
  primaryContainer: '#E0EDFC',
  onPrimaryContainer: '#0D47A1',
  positive: '#237A36',
  positiveContainer: '#E6F4E8',
  overtime: '#A84E00',
  overtimeContainer: '#FFF1DE',
  night: '#5048C8',
  error: '#C62828',
  onError: WHITE,
  errorContainer: '#FDECEA',
  inverseSurface: '#272E39',
  inverseOnSurface: '#F4F7FB',
  inversePrimary: '#90CAF9',
  backdrop: 'rgba(16, 19, 24, 0.55)',
};

export const DARK_COLORS = {
  ...BANNER_COLORS,
  background: '#101318',
  surface: '#1B2028',
  surfaceVariant: '#272E39',
  onSurface: '#E9EDF3',
  onSurfaceVariant: '#A4ADBB',
  outline: '#737D8C',
  outlineVariant: '#333B47',
  primary: '#90CAF9',
  onPrimary: '#0A2F5C',
  primaryContainer: '#17375E',
  onPrimaryContainer: '#D6E8FC',
  positive: '#81C784',
  positiveContainer: '#1A3320',
  overtime: '#FFB74D',
  overtimeContainer: '#3A2A12',
  night: '#B0ABFF',
  error: '#FF8A80',
  onError: '#4A0B07',
  errorContainer: '#42201F',
  inverseSurface: '#39424F',
  inverseOnSurface: '#F4F7FB',
  inversePrimary: '#90CAF9',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

/** The choices for a workplace, by the key of their name in the string catalog. */
export const WORKPLACE_COLORS = {
  blue: '#1976D2',
  pink: '#D6337F',
  green: '#2E9E4F',
  orange: '#EF7B1A',
  purple: '#8E44C9',
  cyan: '#0AA3BF',
  brown: '#8D6148',
};

/** The choices for a shift type: the default colours, and more with readable text on them. */
export const SHIFT_TYPE_COLORS = {
  amber: DEFAULT_TYPE_COLORS.Day,
  orange: '#F58A3C',
  red: DEFAULT_TYPE_COLORS.OT,
  pink: '#C2286E',
  orchid: DEFAULT_TYPE_COLORS.OnCall,
  purple: WORKPLACE_COLORS.purple,
  indigo: DEFAULT_TYPE_COLORS.Night,
  blue: '#1769C2',
  sky: DEFAULT_TYPE_COLORS.Hour8,
  mint: '#6FD8BE',
  teal: DEFAULT_TYPE_COLORS.Hour12,
  lime: DEFAULT_TYPE_COLORS.PaidTimeOff,
  brown: WORKPLACE_COLORS.brown,
  gray: DEFAULT_TYPE_COLORS.Cancelled,
};

export const LOST_WORKPLACE_COLOR = LIGHT_COLORS.outline;

export function getContrastRatio(firstColor, secondColor) {
  return colord(firstColor).contrast(secondColor);
}

const textColorsByBackground = new Map();

/** Returns near-black or white, whichever has more contrast with `backgroundColor`. */
export function getTextColorOn(backgroundColor) {
  if (!textColorsByBackground.has(backgroundColor)) {
    const isDarkTextBetter =
      getContrastRatio(NEAR_BLACK, backgroundColor) > getContrastRatio(WHITE, backgroundColor);
    textColorsByBackground.set(backgroundColor, isDarkTextBetter ? NEAR_BLACK : WHITE);
  }
  return textColorsByBackground.get(backgroundColor);
}

export function applyAlpha(color, alpha) {
  return colord(color).alpha(alpha).toRgbString();
}
