import { z } from 'zod';
import { toLocalDate } from '../../domain/dates.js';
import { clampUntil } from '../../domain/rotations/rotationHistory.js';
import {
  applyPreset,
  CUSTOM_PRESET_NAME,
  findPreset,
  matchesPreset,
} from '../../domain/rotations/rotationPresets.js';
import { dateSchema, MAX_YEAR, MIN_YEAR } from '../../domain/valueSchemas.js';
import { formatShortDate } from '../../i18n/formatDates.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';
import { parseBlockFields, toBlockFields } from './blockFields.js';

const INITIAL_CUSTOM_PATTERN = [3, 4];

/** `workplace` is undefined when it was lost; the form then requires choosing one. */
export function toRotationFields(rotation, { workplace, isNew }) {
  return {
    workplaceId: workplace?.id ?? null,
    presetName: matchesPreset(rotation) ? rotation.presetName : CUSTOM_PRESET_NAME,
    blocks: toBlockFields(isNew ? { pattern: INITIAL_CUSTOM_PATTERN } : rotation),
    anchor: rotation.anchor,
    until: rotation.until,
    template: rotation.template,
    isAlternating: rotation.alternateTemplate !== null,
    alternateTemplate: rotation.alternateTemplate,
    rewritePast: false,
  };
}

/**
 * Returns `baseRotation` with the form's `fields` applied, or null while the pattern is invalid.
 */
export function applyRotationFields(baseRotation, fields) {
  const rotation = {
    ...baseRotation,
    workplaceId: fields.workplaceId ?? baseRotation.workplaceId,
    anchor: fields.anchor,
    until: fields.until,
    template: fields.template,
    alternateTemplate: fields.isAlternating ? fields.alternateTemplate : null,
    previousVersions: [],
  };
  const preset = findPreset(fields.presetName);
  if (preset) return applyPreset(rotation, preset);

  const { pattern, issues } = parseBlockFields(fields.blocks);
  if (issues.length > 0) return null;
  return {
    ...rotation,
    presetName: CUSTOM_PRESET_NAME,
    pattern,
    templateIndexes: fields.isAlternating ? fields.blocks.map((block) => block.templateIndex) : [],
  };
}

/** `savedRotation` is null for a new rotation. TemplateScreen validates the templates. */
export function createRotationFormSchema(savedRotation, now) {
  return z.looseObject({}).superRefine((fields, context) => {
    const messages = {
      workplaceId: fields.workplaceId === null ? rotationStrings.workplaceRequired : null,
      anchor: findDateError(fields.anchor),
      until: findUntilError(fields, savedRotation, now),
    };
    const issues = [
      ...Object.entries(messages).map(([name, message]) => ({ path: [name], message })),
      ...(findPreset(fields.presetName) ? [] : parseBlockFields(fields.blocks).issues),
    ];
    for (const issue of issues) {
      if (issue.message) context.addIssue({ code: 'custom', ...issue });
    }
  });
}

function findDateError(date) {
  return dateSchema.safeParse(date).success
    ? null
    : rotationStrings.dateOutOfRange(MIN_YEAR, MAX_YEAR);
}

function findUntilError({ anchor, until, rewritePast }, savedRotation, now) {
  if (until === null) return null;
  if (until < anchor) return rotationStrings.lastDayBeforeFirst;

  const minUntil = savedRotation && !rewritePast ? clampUntil(savedRotation, until, now) : until;
  return until < minUntil
    ? rotationStrings.lastDayInPast(formatShortDate(minUntil, toLocalDate(now)))
    : findDateError(until);
}
