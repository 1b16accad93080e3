// An edit closes the rotation's current version and appends it to `previousVersions`. Each version
// generates the days after its predecessor's `effectiveEndDate`, through its own.
import isEqual from 'fast-deep-equal';
import { addDays, getEarlierDate, toEpochDay, toLocalDate } from '../dates.js';
import { hasStarted } from '../shifts/shiftStatus.js';
import { expandRotation } from './expandRotation.js';
import { getTemplateForDay } from './rotationPattern.js';

/**
 * Returns `edited` with the versions that make it generate the same started shifts as `previous`
 * at `now`, and no others.
 */
export function preserveHistory(previous, edited, now) {
  const endDate = addDays(getEffectiveDate(previous, edited, now), -1);
  const current = { ...edited, until: clampUntil(previous, edited.until, now) };
  const versions = mergeEmptyVersions(closeVersions(previous, endDate));
  return { ...current, previousVersions: removeRedundantVersions(versions, current) };
}

/**
 * Returns the first date that an edit applies to: today, or tomorrow when today's shift has started
 * under either `previous` or `edited`.
 */
export function getEffectiveDate(previous, edited, now) {
  const today = toLocalDate(now);
  const hasTodayStarted = [previous, { ...edited, previousVersions: [] }].some(
    (rotation) => findLastStartedDate(rotation, today, now) !== undefined,
  );
  return hasTodayStarted ? addDays(today, 1) : today;
}

/** Returns `until`, or the date of the rotation's last started shift if that is later. */
export function clampUntil(rotation, until, now) {
  return until === null ? null : (findLastStartedDate(rotation, until, now) ?? until);
}

function findLastStartedDate(rotation, startDate, now) {
  const shifts = expandRotation(rotation, { startDate, endDate: toLocalDate(now) });
  return shifts.findLast((shift) => hasStarted(shift, now))?.occurrenceDate;
}

/** Returns all versions of `rotation`, the current one included, ending by `endDate`. */
function closeVersions(rotation, endDate) {
  return [...rotation.previousVersions, rotation].map((version) => ({
    pattern: version.pattern,
    template: version.template,
    alternateTemplate: version.alternateTemplate,
    templateIndexes: version.templateIndexes,
    anchor: version.anchor,
    // `rotation.until` bounds every version, and the edit may be about to extend it.
    until: rotation.until ? limitEndDate(version.until, rotation.until) : version.until,
    effectiveEndDate: limitEndDate(version.effectiveEndDate, endDate),
  }));
}

/** A missing `endDate` is unbounded. */
function limitEndDate(endDate, maxDate) {
  return getEarlierDate(endDate ?? maxDate, maxDate);
}

/** Turns each version that has no shift into days off at the end of its predecessor. */
function mergeEmptyVersions([firstVersion, ...laterVersions]) {
  const mergedVersions = [firstVersion];
  for (const version of laterVersions) {
    const predecessor = mergedVersions.pop();
    const range = { startDate: getDayAfter(predecessor), endDate: version.effectiveEndDate };
    if (listDailyTemplates(version, range).some(Boolean)) {
      mergedVersions.push(predecessor, version);
    } else {
      const until = limitEndDate(predecessor.until, predecessor.effectiveEndDate);
      mergedVersions.push({ ...predecessor, until, effectiveEndDate: version.effectiveEndDate });
    }
  }
  return mergedVersions;
}

/** Drops each version whose successor generates the same shifts on all of the version's days. */
function removeRedundantVersions(versions, current) {
  return versions.reduceRight((keptVersions, version, index) => {
    const successor = keptVersions[0] ?? current;
    const startDate =
      index === 0
        ? getEarlierDate(version.anchor, successor.anchor)
        : getDayAfter(versions[index - 1]);
    const range = { startDate, endDate: version.effectiveEndDate };
    const isRedundant = isEqual(
      listDailyTemplates(version, range),
      listDailyTemplates(successor, range),
    );
    return isRedundant ? keptVersions : [version, ...keptVersions];
  }, []);
}

function getDayAfter(version) {
  return addDays(version.effectiveEndDate, 1);
}

/** Returns a template or null for each day of `range`, without the cost of creating shifts. */
function listDailyTemplates(version, { startDate, endDate }) {
  const anchorDay = toEpochDay(version.anchor);
  const untilDay = toEpochDay(version.until ?? endDate);
  const endDay = toEpochDay(endDate);
  const templates = [];
  for (let day = toEpochDay(startDate); day <= endDay; day += 1) {
    const isActive = day >= anchorDay && day <= untilDay;
    templates.push(isActive ? getTemplateForDay(version, day - anchorDay) : null);
  }
  return templates;
}
