import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors.js';

function selectWidgetColors({ surface, surfaceVariant, onSurface, onSurfaceVariant, primary }) {
  return { surface, surfaceVariant, onSurface, onSurfaceVariant, primary };
}

/** A widget follows the home screen's colour scheme, whatever the theme chosen in the app. */
export const WIDGET_PALETTES = {
  light: selectWidgetColors(LIGHT_COLORS),
  dark: selectWidgetColors(DARK_COLORS),
};

/** `colorRole` is a key of a palette. Widgets use the system's typeface. */
export const WIDGET_TEXT_STYLES = {
  time: { size: 26, isBold: true, colorRole: 'onSurface' },
  day: { size: 15, isBold: true, colorRole: 'primary' },
  title: { size: 15, isBold: true, colorRole: 'onSurface' },
  label: { size: 13, isBold: true, colorRole: 'onSurface' },
  detail: { size: 12, isBold: false, colorRole: 'onSurfaceVariant' },
};
