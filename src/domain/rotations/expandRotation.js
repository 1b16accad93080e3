import { addDays, fromEpochDay, getEarlierDate, getLaterDate, toEpochDay } from '../dates.js';
import { memoizeByIdentity } from '../records.js';
import { createShiftFromTemplate } from '../shifts/shiftTemplates.js';
import { getTemplateForDay } from './rotationPattern.js';

/** Identifies one day of a rotation. It is also the id of the shift generated for that day. */
export function getOccurrenceKey(rotationId, date) {
  return `${rotationId}:${date}`;
}

/** Only generated shifts have `occurrenceDate`, the rotation day that they stand for. */
export function isGeneratedShift(shift) {
  return shift.occurrenceDate !== undefined;
}

/** Returns the earliest anchor among the rotation's versions. */
export function getRotationStartDate(rotation) {
  return rotation.previousVersions
    .map((version) => version.anchor)
    .reduce(getEarlierDate, rotation.anchor);
}

const getExceptionKeys = memoizeByIdentity(
  (exceptions) =>
    new Set(exceptions.map((exception) => getOccurrenceKey(exception.rotationId, exception.date))),
);

const getOverrideKeys = memoizeByIdentity(
  (shifts) =>
    new Set(
      shifts
        .filter((shift) => shift.overrideOf !== null)
        .map((shift) => getOccurrenceKey(shift.rotationId, shift.overrideOf)),
    ),
);

/** Returns the shifts that `rotation` generates in `range`, without skipped and replaced days. */
export function listGeneratedShifts(schedule, rotation, range) {
  const exceptionKeys = getExceptionKeys(schedule.exceptions);
  // An override hides its day even if its exception was lost to corruption, or it would pay twice.
  const overrideKeys = getOverrideKeys(schedule.shifts);
  return expandRotation(rotation, range).filter(
    (shift) => !exceptionKeys.has(shift.id) && !overrideKeys.has(shift.id),
  );
}

/** Returns a shift for every working day of `rotation` in `range`, ignoring exceptions. */
export function expandRotation(rotation, range) {
  const shifts = [];
  let startDate = range.startDate;
  for (const version of [...rotation.previousVersions, rotation]) {
    const endDate = [version.effectiveEndDate, version.until, rotation.until]
      .filter(Boolean)
      .reduce(getEarlierDate, range.endDate);
    shifts.push(expandVersion(rotation, version, { startDate, endDate }));
    if (version.effectiveEndDate) {
      startDate = getLaterDate(startDate, addDays(version.effectiveEndDate, 1));
    }
  }
  return shifts.flat();
}

function expandVersion(rotation, version, { startDate, endDate }) {
  const anchorDay = toEpochDay(version.anchor);
  const lastDay = toEpochDay(endDate);
  const shifts = [];
  for (let day = Math.max(anchorDay, toEpochDay(startDate)); day <= lastDay; day += 1) {
    const template = getTemplateForDay(version, day - anchorDay);
    if (template) shifts.push(createGeneratedShift(rotation, template, fromEpochDay(day)));
  }
  return shifts;
}

function createGeneratedShift(rotation, template, date) {
  const id = getOccurrenceKey(rotation.id, date);
  return {
    ...createShiftFromTemplate(template, { id, workplaceId: rotation.workplaceId, date }),
    rotationId: rotation.id,
    occurrenceDate: date,
  };
}
