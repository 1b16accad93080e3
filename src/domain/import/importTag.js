// A shift's `importTag` records its event as last imported, like an HTTP ETag. It distinguishes a
// change in the file from an edit by the user. The format is "timing|category|cancelled" without
// trailing empty parts. Base 36 keeps 5,000 imported shifts within one storage value.
import { toEpochDay } from '../dates.js';
import { getElapsedMinutes } from '../shifts/shiftTiming.js';
import { toEpochMinute } from '../times.js';

const RADIX = 36;

export function createImportTag(candidate) {
  const { isAllDay, date, start, category, isCancelled } = candidate;
  const numbers = isAllDay
    ? [toEpochDay(date)]
    : [toEpochMinute(start), getElapsedMinutes(candidate)];
  const timing = numbers.map((number) => number.toString(RADIX)).join('');
  return [timing, category, isCancelled ? 'cancelled' : ''].join('|').replace(/\|+$/, '');
}

/** Returns how the event of `candidate` has changed since it was linked to `shift`. */
export function getEventChanges(shift, candidate) {
  const previousTag = shift.importTag ?? candidate.tag;
  const [previousTiming, previousCategory = ''] = previousTag.split('|');
  const [timing] = candidate.tag.split('|');
  return {
    isChanged: previousTag !== candidate.tag,
    isMoved: previousTiming !== timing,
    isRetitled: previousCategory !== candidate.category,
  };
}
