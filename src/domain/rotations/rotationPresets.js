import isEqual from 'fast-deep-equal';
import { countOnRuns } from './rotationPattern.js';

/**
 * With two templates, a preset swaps them every `swapCycleCount` cycles. Where that is null, it
 * swaps them on every on-run, starting with nights.
 */
export const ROTATION_PRESETS = [
  { name: '2-2-3', pattern: [2, 2, 3, 2, 2, 3], swapCycleCount: 1 },
  { name: '3-2-2-3', pattern: [3, 2, 2, 3], swapCycleCount: 1 },
  { name: 'Panama', pattern: [2, 2, 3, 2, 2, 3], swapCycleCount: 2 },
  { name: 'DuPont', pattern: [4, 3, 3, 1, 3, 3, 4, 7], swapCycleCount: null },
];

export const CUSTOM_PRESET_NAME = '';

export function findPreset(name) {
  return ROTATION_PRESETS.find((preset) => preset.name === name);
}

export function isNightTemplate({ type, startTime, endTime }) {
  return type === 'Night' || endTime < startTime;
}

/** Returns `rotation` with the name, pattern and `templateIndexes` of `preset`. */
export function applyPreset(rotation, preset) {
  return {
    ...rotation,
    presetName: preset.name,
    pattern: preset.pattern,
    templateIndexes: rotation.alternateTemplate
      ? listTemplateIndexes(preset, rotation.template)
      : [],
  };
}

/** Whether the rotation has exactly the pattern of the preset that it names. */
export function matchesPreset(rotation) {
  const preset = findPreset(rotation.presetName);
  return preset !== undefined && isEqual(applyPreset(rotation, preset), rotation);
}

function listTemplateIndexes({ pattern, swapCycleCount }, template) {
  const onRunCount = countOnRuns(pattern);
  if (swapCycleCount !== null) {
    return [0, 1].flatMap((templateIndex) =>
      Array(onRunCount * swapCycleCount).fill(templateIndex),
    );
  }
  const nightIndex = isNightTemplate(template) ? 0 : 1;
  return Array.from({ length: onRunCount }, (_, onRunIndex) => (nightIndex + onRunIndex) % 2);
}
