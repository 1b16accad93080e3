// A template is a shift without a date: `{ type, startTime, endTime, breakMin, onCallRate }`.
import { addMinutesToTime } from '../times.js';
import { createTimestamps, getElapsedMinutes, getLocalTiming } from './shiftTiming.js';
import { PRESET_DURATION_MINUTES } from './shiftTypes.js';

/** The template for a type that has no earlier shift. */
export function getInitialTemplate(type) {
  const startTime = type === 'Night' || type === 'OnCall' ? '19:00' : '07:00';
  const duration = PRESET_DURATION_MINUTES[type] ?? PRESET_DURATION_MINUTES.Hour12;
  const endTime = addMinutesToTime(startTime, duration);
  return { type, startTime, endTime, breakMin: 0, onCallRate: null };
}

/** Reads the stored wall-clock times, so a 07:00 shift from another time zone stays at 07:00. */
export function getTemplateOfShift({ type, start, end, breakMin, onCallRate }) {
  return { type, startTime: start.slice(11, 16), endTime: end.slice(11, 16), breakMin, onCallRate };
}

/** Returns a complete, valid shift record on `date`, in device time. */
export function createShiftFromTemplate(template, { id, workplaceId, date }) {
  return {
    id,
    workplaceId,
    type: template.type,
    customName: null,
    ...createTimingFields(template, date),
    isExtra: false,
    onCallRate: template.onCallRate,
    note: '',
    rotationId: null,
    overrideOf: null,
    status: 'scheduled',
    premiumIds: [],
    bonus: null,
    importKey: null,
    importTag: null,
  };
}

/** Returns `shift` on another `date`, with the same times in device time. */
export function changeShiftDate(shift, date) {
  const { startTime, endTime } = getLocalTiming(shift);
  return {
    ...shift,
    ...createTimingFields({ startTime, endTime, breakMin: shift.breakMin }, date),
  };
}

function createTimingFields({ startTime, endTime, breakMin }, date) {
  const { start, end } = createTimestamps({ date, startTime, endTime });
  // Daylight saving can shorten a shift until its usual break no longer fits.
  return { start, end, breakMin: Math.min(breakMin, getElapsedMinutes({ start, end }) - 1) };
}
