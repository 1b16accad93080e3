import { CalendarRefusalError } from './calendarErrors.js';

export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
/** An occurrence of several days counts once per day, as it becomes that many shifts. */
export const MAX_OCCURRENCE_COUNT = 5000;
export const MAX_EVENT_DAYS = 31;
/** Candidate days and times that the recurrence rules of one file may examine in total. */
export const MAX_RECURRENCE_STEPS = 250_000;

/** Returns `consume(amount)`, which refuses the file once the amounts add up to over `limit`. */
export function createQuota(limit, refusalCode) {
  let total = 0;
  return function consumeQuota(amount) {
    total += amount;
    if (total > limit) throw new CalendarRefusalError(refusalCode);
  };
}
