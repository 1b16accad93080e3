// A "usual shift" is `{ key, workplaceId, template }`: what quick add puts on a day with one tap.
import { groupBy } from '../records.js';
import { listActiveWorkplaces } from '../workplaces/workplaceQueries.js';
import { listShifts } from './listShifts.js';
import { deleteShift, isOverride, saveShift } from './shiftEdits.js';
import { isCancelled } from './shiftStatus.js';
import { getInitialTemplate, getTemplateOfShift } from './shiftTemplates.js';
import { getLocalStartDate } from './shiftTiming.js';

const SAMPLED_SHIFT_COUNT = 120;
const MAX_LEARNED_SHIFT_COUNT = 8;

/**
 * Returns the most frequent templates among recent shifts and rotations, followed by Day and Night
 * for each workplace that lacks them. `workplaceId` optionally restricts the workplace.
 */
export function listUsualShifts(schedule, workplaceId) {
  const workplaceIds = listActiveWorkplaces(schedule, workplaceId).map(({ id }) => id);
  const learnedShifts = listLearnedShifts(schedule, workplaceIds);
  const hasLearnedType = (id, type) =>
    learnedShifts.some((usual) => usual.workplaceId === id && usual.template.type === type);

  const initialShifts = workplaceIds.flatMap((id) =>
    ['Day', 'Night']
      .filter((type) => !hasLearnedType(id, type))
      .map((type) => createUsualShift(id, getInitialTemplate(type))),
  );
  return [...learnedShifts, ...initialShifts];
}

function listLearnedShifts(schedule, workplaceIds) {
  const isInScope = (record) => workplaceIds.includes(record.workplaceId);
  const shiftSamples = schedule.shifts
    .filter((shift) => isInScope(shift) && !isCancelled(shift))
    .slice(-SAMPLED_SHIFT_COUNT)
    .reverse()
    .map((shift) => createUsualShift(shift.workplaceId, getTemplateOfShift(shift)));
  const rotationSamples = schedule.rotations
    .filter(isInScope)
    .flatMap((rotation) =>
      [rotation.template, rotation.alternateTemplate]
        .filter(Boolean)
        .map((template) => createUsualShift(rotation.workplaceId, template)),
    );

  // Samples are newest first and the sort is stable, so the latest break and order prevail.
  return [...groupBy([...shiftSamples, ...rotationSamples], (sample) => sample.key).values()]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_LEARNED_SHIFT_COUNT)
    .map(([sample]) => sample);
}

function createUsualShift(workplaceId, template) {
  const key = [workplaceId, template.type, template.startTime, template.endTime].join('|');
  return { key, workplaceId, template };
}

/** Returns the existing shift with the workplace, type, start and end of `shift`, if any. */
export function findMatchingShift(schedule, shift) {
  const date = getLocalStartDate(shift);
  const query = { startDate: date, endDate: date, workplaceId: shift.workplaceId };
  return listShifts(schedule, query).find(
    (other) =>
      other.type === shift.type &&
      Date.parse(other.start) === Date.parse(shift.start) &&
      Date.parse(other.end) === Date.parse(shift.end),
  );
}

/** Adds `shift` or removes its match. Returns `schedule` itself when the match has been edited. */
export function toggleShift(schedule, shift) {
  const match = findMatchingShift(schedule, shift);
  if (!match) return saveShift(schedule, shift);
  return hasEdits(match, shift) ? schedule : deleteShift(schedule, match);
}

function hasEdits(shift, plainShift) {
  const comparedFields = [
    'customName',
    'note',
    'breakMin',
    'isExtra',
    'onCallRate',
    'bonus',
    'importKey',
  ];
  return (
    comparedFields.some((field) => shift[field] !== plainShift[field]) ||
    shift.premiumIds.length > 0 ||
    isCancelled(shift) ||
    isOverride(shift)
  );
}
