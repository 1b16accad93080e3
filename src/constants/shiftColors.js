import { LOST_WORKPLACE_COLOR } from './colors.js';
import { isCancelled } from '../domain/shifts/shiftStatus.js';
import { DEFAULT_TYPE_COLORS } from '../domain/shifts/shiftTypes.js';

/** `shift` can also be a template. `workplace` is undefined when it was lost to corruption. */
export function getShiftColor(shift, workplace) {
  const typeColors = workplace?.typeColors ?? DEFAULT_TYPE_COLORS;
  return typeColors[isCancelled(shift) ? 'Cancelled' : shift.type];
}

export function getWorkplaceColor(workplace) {
  return workplace?.color ?? LOST_WORKPLACE_COLOR;
}
