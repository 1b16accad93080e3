import { getOffsetChange } from '../shifts/shiftTiming.js';
import { getOffsetMinutes, MINUTES_PER_DAY, toEpochMinute } from '../times.js';

const OFFSET_CHANGE_MINUTE_OF_DAY = 120;

/**
 * Returns the paid part of `shift` as half-open `{ start, end }` intervals of wall-clock epoch
 * minutes, in elapsed order. No interval crosses midnight. The wall clock comes from the stored
 * offsets, never from the device.
 */
export function listPaidIntervals(shift) {
  const startOffset = getOffsetMinutes(shift.start);
  const offsetChange = getOffsetChange(shift);

  // These minutes are all on the start offset's clock.
  const start = toEpochMinute(shift.start) + startOffset;
  const end = toEpochMinute(shift.end) + startOffset;
  const breakStart = start + Math.floor((end - start - shift.breakMin) / 2);
  const breakEnd = breakStart + shift.breakMin;
  const changeMinute = getOffsetChangeMinute(start, end);

  const intervals = [];
  function appendSegment(segmentStart, segmentEnd) {
    const splitMinute = Math.min(Math.max(changeMinute, segmentStart), segmentEnd);
    appendDailyIntervals(intervals, segmentStart, splitMinute);
    appendDailyIntervals(intervals, splitMinute + offsetChange, segmentEnd + offsetChange);
  }
  appendSegment(start, breakStart);
  appendSegment(breakEnd, end);
  return intervals;
}

/** The first 02:00 after `start`; for a shift within one day, that day's, even if it is earlier. */
function getOffsetChangeMinute(start, end) {
  const nextChangeDay = getPreviousMidnight(start - OFFSET_CHANGE_MINUTE_OF_DAY) + MINUTES_PER_DAY;
  return Math.min(nextChangeDay, getPreviousMidnight(end)) + OFFSET_CHANGE_MINUTE_OF_DAY;
}

function getPreviousMidnight(minute) {
  return Math.floor(minute / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

function appendDailyIntervals(intervals, firstMinute, endMinute) {
  let start = firstMinute;
  while (start < endMinute) {
    const end = Math.min(endMinute, getPreviousMidnight(start) + MINUTES_PER_DAY);
    intervals.push({ start, end });
    start = end;
  }
}
