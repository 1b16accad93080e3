import { rotationSchema } from '../src/domain/rotations/rotationSchema.js';
import { scheduleSchema } from '../src/domain/scheduleSchema.js';
import { shiftSchema } from '../src/domain/shifts/shiftSchema.js';
import { createTimestamps } from '../src/domain/shifts/shiftTiming.js';
import { workplaceSchema } from '../src/domain/workplaces/workplaceSchema.js';

export const NIGHT_FIELDS = { type: 'Night', startTime: '19:00', endTime: '07:00' };

/** Base 50, over 40 hours a week at 1.5, no differential, biweekly from Sunday 2027-01-03. */
export function buildWorkplace(fields) {
  return workplaceSchema.parse({
    id: 'hospital',
    name: 'Riverside ICU',
    color: '#1976D2',
    baseRate: '50',
    periodAnchor: '2027-01-03',
    createdAt: '2027-01-01T12:00:00Z',
    ...fields,
  });
}

/** A second workplace, at base 40. */
export function buildClinic(fields) {
  return buildWorkplace({
    id: 'clinic',
    name: 'Oak Clinic',
    color: '#D6337F',
    baseRate: '40',
    ...fields,
  });
}

/** A 07:00–19:00 Day shift in device time, on Monday 2027-01-04, at the default workplace. */
export function buildShift({
  date = '2027-01-04',
  startTime = '07:00',
  endTime = '19:00',
  workplaceId = 'hospital',
  ...fields
} = {}) {
  return shiftSchema.parse({
    id: `${workplaceId}-${date}-${startTime}`,
    workplaceId,
    type: 'Day',
    ...createTimestamps({ date, startTime, endTime }),
    ...fields,
  });
}

/** One shift with `fields` on each of the `days` of January 2027. */
export function buildJanuaryShifts(days, fields) {
  return days.map((day) =>
    buildShift({ date: `2027-01-${String(day).padStart(2, '0')}`, ...fields }),
  );
}

/** 2-2-3 of 07:00–19:00 Day shifts from Monday 2027-01-04, at the default workplace. */
export function buildRotation(fields) {
  return rotationSchema.parse({
    id: 'rotation',
    workplaceId: 'hospital',
    presetName: '2-2-3',
    pattern: [2, 2, 3, 2, 2, 3],
    template: { type: 'Day', startTime: '07:00', endTime: '19:00' },
    anchor: '2027-01-04',
    ...fields,
  });
}

/** A schedule with the default workplace, unless `collections` has its own. */
export function buildSchedule(collections) {
  return scheduleSchema.parse({ workplaces: [buildWorkplace()], ...collections });
}
