// A pattern lists run lengths in days: on-runs at even indexes, off-runs at odd indexes.
import { memoizeByIdentity } from '../records.js';

export function getCycleLength(pattern) {
  return pattern.reduce((total, runLength) => total + runLength, 0);
}

export function countOnRuns(pattern) {
  return Math.ceil(pattern.length / 2);
}

/** Returns, for each day of one cycle, the index of its on-run, or null for a day off. */
const listOnRunIndexes = memoizeByIdentity((pattern) =>
  pattern.flatMap((runLength, runIndex) =>
    Array(runLength).fill(runIndex % 2 === 0 ? runIndex / 2 : null),
  ),
);

/** Returns the template for the day `dayIndex` days after the anchor, or null for a day off. */
export function getTemplateForDay(version, dayIndex) {
  const { pattern, template, alternateTemplate, templateIndexes } = version;
  const onRunIndexes = listOnRunIndexes(pattern);
  const onRunIndex = onRunIndexes[dayIndex % onRunIndexes.length];
  if (onRunIndex === null) return null;
  if (!alternateTemplate) return template;

  // `templateIndexes` repeats independently of the pattern, so it can span several cycles.
  const cycleIndex = Math.floor(dayIndex / onRunIndexes.length);
  const totalOnRunIndex = cycleIndex * countOnRuns(pattern) + onRunIndex;
  const isAlternate = templateIndexes[totalOnRunIndex % templateIndexes.length] === 1;
  return isAlternate ? alternateTemplate : template;
}

/**
 * Returns `{ onDayCount, offDayCount, templateIndex }` for each block, an on-run with the off-run
 * after it, over as many cycles as `templateIndexes` spans.
 */
export function listBlocks({ pattern, alternateTemplate, templateIndexes }) {
  const onRunCount = countOnRuns(pattern);
  const indexes = alternateTemplate && templateIndexes.length > 0 ? templateIndexes : [0];
  return Array.from({ length: Math.max(onRunCount, indexes.length) }, (_, blockIndex) => {
    const [onDayCount, offDayCount = 0] = pattern.slice((blockIndex % onRunCount) * 2);
    return { onDayCount, offDayCount, templateIndex: indexes[blockIndex % indexes.length] };
  });
}

/** Returns the rotation's one or two templates, in the order that `templateIndexes` refers to. */
export function listTemplates({ template, alternateTemplate }) {
  return alternateTemplate ? [template, alternateTemplate] : [template];
}
