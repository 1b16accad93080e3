import { getTextColorOn } from '../../../constants/colors.js';
import { getShiftColor } from '../../../constants/shiftColors.js';
import { isCancelled } from '../../../domain/shifts/shiftStatus.js';
import { shiftStrings } from '../../../i18n/shiftStrings.js';
import { html } from './html.js';

export function getFillStyle(color) {
  return `background: ${color}; color: ${getTextColorOn(color)}`;
}

export function getBadgeType(shift) {
  return isCancelled(shift) ? 'Cancelled' : shift.type;
}

/** The type's letters on its colour, so that the type also reads in black and white. */
export function renderTypeBadge({ shift, workplace }) {
  const style = getFillStyle(getShiftColor(shift, workplace));
  const letters = shiftStrings.typeBadges[getBadgeType(shift)];
  return html`<span class="badge" style="${style}">${letters}</span>`;
}
