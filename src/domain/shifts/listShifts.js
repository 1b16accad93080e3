import { addDays, getMonth, isInRange } from '../dates.js';
import { groupBy, memoizeByIdentity } from '../records.js';
import { listGeneratedShifts } from '../rotations/expandRotation.js';
import { getLocalStartDate, getPayDate } from './shiftTiming.js';

/** UTC offsets span 26 hours, so a pay date is within two days of the date in device time. */
const MAX_TIME_ZONE_DAY_DIFFERENCE = 2;

const getShiftsByPayMonth = memoizeByIdentity((shifts) =>
  groupBy(shifts, (shift) => getMonth(shift.start)),
);

/** Returns the stored and generated shifts that start in the range in device time, by start. */
export function listShifts(schedule, { startDate, endDate, workplaceId }) {
  return listShiftsByPayDate(schedule, {
    startDate: addDays(startDate, -MAX_TIME_ZONE_DAY_DIFFERENCE),
    endDate: addDays(endDate, MAX_TIME_ZONE_DAY_DIFFERENCE),
    workplaceId,
  }).filter((shift) => isInRange(getLocalStartDate(shift), { startDate, endDate }));
}

/** Returns the stored and generated shifts whose pay date is in the range, by start. */
export function listShiftsByPayDate(schedule, { startDate, endDate, workplaceId }) {
  const range = { startDate, endDate };
  const isAtWorkplace = (record) => !workplaceId || record.workplaceId === workplaceId;
  const storedShifts = listStoredShifts(schedule.shifts, range).filter(isAtWorkplace);
  const generatedShifts = schedule.rotations
    .filter(isAtWorkplace)
    .flatMap((rotation) => listGeneratedShifts(schedule, rotation, range));
  return sortShifts([...storedShifts, ...generatedShifts]);
}

function listStoredShifts(shifts, range) {
  const startMonth = getMonth(range.startDate);
  const endMonth = getMonth(range.endDate);
  const shiftsByPayMonth = getShiftsByPayMonth(shifts);
  return [...shiftsByPayMonth.keys()]
    .filter((month) => month >= startMonth && month <= endMonth)
    .flatMap((month) => shiftsByPayMonth.get(month))
    .filter((shift) => isInRange(getPayDate(shift), range));
}

/** Sorts by start, then end, then id, so that the result does not depend on input order. */
export function sortShifts(shifts) {
  return shifts
    .map((shift) => ({ shift, startInstant: Date.parse(shift.start) }))
    .sort(
      (first, second) =>
        first.startInstant - second.startInstant ||
        Date.parse(first.shift.end) - Date.parse(second.shift.end) ||
        (first.shift.id < second.shift.id ? -1 : 1),
    )
    .map(({ shift }) => shift);
}
