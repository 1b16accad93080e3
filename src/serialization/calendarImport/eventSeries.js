import { groupBy } from '../../domain/records.js';
import { getPropertyTextOrEmpty } from './calendarComponents.js';

/**
 * Groups VEVENT components by UID into `{ uid, masters, overrides }`, without outdated revisions.
 * An override has a RECURRENCE-ID. There are several masters where a feed reuses a UID.
 */
export function groupIntoSeries(components) {
  const groups = groupBy(
    components,
    (component) => getPropertyTextOrEmpty(component, 'UID') || component,
  );
  return Array.from(groups, ([uid, group]) => {
    const current = group.length === 1 ? group : removeOutdatedRevisions(group);
    return {
      uid: typeof uid === 'string' ? uid : null,
      masters: current.filter((component) => !component.lines.has('RECURRENCE-ID')),
      overrides: current.filter((component) => component.lines.has('RECURRENCE-ID')),
    };
  });
}

function removeOutdatedRevisions(components) {
  const groups = groupBy(components, (component) =>
    getPropertyTextOrEmpty(component, 'RECURRENCE-ID'),
  );
  return [...groups.values()].flatMap((revisions) => {
    const sequences = revisions.map(
      (revision) => Number(getPropertyTextOrEmpty(revision, 'SEQUENCE')) || 0,
    );
    const latestSequence = sequences.reduce((latest, sequence) => Math.max(latest, sequence));
    return revisions.filter((_, index) => sequences[index] === latestSequence);
  });
}
