// A "usual shift" is `{ key, workplaceId, template }`: what quick add puts on a day with one tap.
import { groupBy } from '../records.js';
import { listTemplates } from '../rotations/rotationPattern.js';
import { listActiveWorkplaces } from '../workplaces/workplaceQueries.js';
import { isCancelled } from './shiftStatus.js';
import { getInitialTemplate, getTemplateOfShift } from './shiftTemplates.js';

const SAMPLED_SHIFT_COUNT = 120;
const MAX_FREQUENT_SHIFT_COUNT = 8;

/**
 * Returns the most frequent templates among recent shifts and rotations, followed by Day and Night
 * for each workplace that lacks them. `workplaceId` optionally restricts the workplace.
 */
export function listUsualShifts(schedule, workplaceId) {
  const workplaceIds = listActiveWorkplaces(schedule, workplaceId).map(({ id }) => id);
  const frequentShifts = listFrequentShifts(schedule, workplaceIds);
  const hasFrequentType = (id, type) =>
    frequentShifts.some((usual) => usual.workplaceId === id && usual.template.type === type);

  const initialShifts = workplaceIds.flatMap((id) =>
    ['Day', 'Night']
      .filter((type) => !hasFrequentType(id, type))
      .map((type) => createUsualShift(id, getInitialTemplate(type))),
  );
  return [...frequentShifts, ...initialShifts];
}

function listFrequentShifts(schedule, workplaceIds) {
  const isInScope = (record) => workplaceIds.includes(record.workplaceId);
  const shiftSamples = schedule.shifts
    .filter((shift) => isInScope(shift) && !isCancelled(shift))
    .slice(-SAMPLED_SHIFT_COUNT)
    .reverse()
    .map((shift) => createUsualShift(shift.workplaceId, getTemplateOfShift(shift)));
  const rotationSamples = schedule.rotations
    .filter(isInScope)
    .flatMap((rotation) =>
      listTemplates(rotation).map((template) => createUsualShift(rotation.workplaceId, template)),
    );

  return groupByFrequency([...shiftSamples, ...rotationSamples], (sample) => sample.key)
    .slice(0, MAX_FREQUENT_SHIFT_COUNT)
    .map((samples) => groupByFrequency(samples, (sample) => sample.template.breakMin)[0][0]);
}

/** Returns groups of `samples`, largest first. Ties and each group keep the order of `samples`. */
function groupByFrequency(samples, getKey) {
  return [...groupBy(samples, getKey).values()].sort(
    (first, second) => second.length - first.length,
  );
}

function createUsualShift(workplaceId, template) {
  return { key: getUsualShiftKey(workplaceId, template), workplaceId, template };
}

/** Templates that differ only in `breakMin` or `onCallRate` have the same key. */
export function getUsualShiftKey(workplaceId, { type, startTime, endTime }) {
  return [workplaceId, type, startTime, endTime].join('|');
}
