// The form holds a custom pattern as blocks of `{ onDays, offDays, templateIndex }`, days as text.
import { getCycleLength, listBlocks } from '../../domain/rotations/rotationPattern.js';
import { MAX_CYCLE_DAYS } from '../../domain/rotations/rotationSchema.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';

/** The error path of the pattern as a whole. It has no form value. */
export const CYCLE_FIELD_NAME = 'cycleLength';

export function toBlockFields(rotation) {
  return listBlocks(rotation).map(({ onDayCount, offDayCount, templateIndex }) => ({
    onDays: String(onDayCount),
    offDays: offDayCount === 0 ? '' : String(offDayCount),
    templateIndex,
  }));
}

/**
 * Returns `{ pattern, issues }`, where an issue is `{ path, message }`. An empty last off-run is
 * left out, for a cycle that ends on a working day.
 */
export function parseBlockFields(blocks) {
  const allRuns = blocks.flatMap((block, blockIndex) =>
    ['onDays', 'offDays'].map((name) => ({
      path: ['blocks', blockIndex, name],
      text: block[name].trim(),
      isOptional: name === 'offDays' && blockIndex === blocks.length - 1,
    })),
  );
  const runs = allRuns.filter((run) => !run.isOptional || run.text !== '');
  const pattern = runs.map((run) => Number(run.text));
  const hasWorkingDay = blocks.some((block) => Number(block.onDays) !== 0);
  const issues = hasWorkingDay
    ? listPatternIssues(runs, getCycleLength(pattern))
    : [{ path: runs[0].path, message: rotationStrings.noWorkingDay }];
  return { pattern, issues };
}

function listPatternIssues(runs, cycleLength) {
  const cycleError =
    cycleLength > MAX_CYCLE_DAYS ? rotationStrings.cycleTooLong(cycleLength, MAX_CYCLE_DAYS) : null;
  return [
    ...runs.map((run) => ({ path: run.path, message: findRunError(run) })),
    { path: [CYCLE_FIELD_NAME], message: cycleError },
  ].filter((issue) => issue.message !== null);
}

function findRunError({ text, isOptional }) {
  if (!/^\d*$/.test(text)) return rotationStrings.runInvalid;
  if (Number(text) > 0) return null;
  return isOptional ? rotationStrings.lastRunEmpty : rotationStrings.runEmpty;
}
