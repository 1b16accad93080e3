import { getDefaultTemplate, getDefaultType } from '../shifts/shiftDefaults.js';
import { applyPreset, isNightTemplate, ROTATION_PRESETS } from './rotationPresets.js';

/** Returns an endless rotation of the first preset, with the workplace's usual template. */
export function createDefaultRotation(schedule, { id, workplaceId, anchor }) {
  const rotation = {
    id,
    workplaceId,
    anchor,
    until: null,
    template: getUsualTemplate(schedule, workplaceId),
    alternateTemplate: null,
    previousVersions: [],
    importLinks: [],
  };
  return applyPreset(rotation, ROTATION_PRESETS[0]);
}

export function getUsualTemplate(schedule, workplaceId) {
  return getDefaultTemplate(schedule, workplaceId, getDefaultType(schedule, workplaceId));
}

/**
 * Returns the workplace's Day template for a night `template`, and its Night template otherwise.
 */
export function getOppositeTemplate(schedule, workplaceId, template) {
  return getDefaultTemplate(schedule, workplaceId, isNightTemplate(template) ? 'Day' : 'Night');
}
