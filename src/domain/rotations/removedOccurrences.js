import { findById } from '../records.js';
import { getLocalStartDate } from '../shifts/shiftTiming.js';
import { expandRotation } from './expandRotation.js';

/**
 * Returns `{ rotation, movedToDate }` for each rotation whose shift on `date` was deleted
 * (`movedToDate` is null) or moved to another day.
 */
export function listRemovedOccurrences(schedule, date) {
  return schedule.exceptions
    .filter((exception) => exception.date === date)
    .map(({ rotationId, replacementShiftId }) => {
      const replacement = findById(schedule.shifts, replacementShiftId);
      return {
        rotation: findById(schedule.rotations, rotationId),
        movedToDate: replacement ? getLocalStartDate(replacement) : null,
      };
    })
    .filter(
      ({ rotation, movedToDate }) =>
        rotation !== undefined &&
        movedToDate !== date &&
        expandRotation(rotation, { startDate: date, endDate: date }).length > 0,
    );
}
