import { addDays } from '../../src/domain/dates.js';
import { createSampleShift, createSampleWorkplaces, TEMPLATES } from './sampleRecords.js';

/** A night nurse with a second job. `periodAnchor` is the Sunday that starts the current period. */
export function createTypicalSchedule(periodAnchor) {
  const { hospital, clinic } = createSampleWorkplaces(periodAnchor);
  const createShift = (workplace, dayOffset, template, fields) =>
    createSampleShift(workplace.id, addDays(periodAnchor, dayOffset), template, fields);

  const earlierShifts = [-10, -9, -8, -7, -6, -5, -4, -3, -2, -1].flatMap((weekOffset) => [
    ...[1, 2, 3].map((weekday) => createShift(hospital, weekOffset * 7 + weekday, TEMPLATES.night)),
    ...(weekOffset % 3 === 0
      ? [createShift(hospital, weekOffset * 7 + 5, TEMPLATES.overtime)]
      : []),
  ]);

  return {
    workplaces: [hospital, clinic],
    shifts: [
      ...earlierShifts,
      ...[5, 12].map((dayOffset) => createShift(clinic, dayOffset, TEMPLATES.eightHour)),
      createShift(clinic, 27, TEMPLATES.twelveHour),
      ...[22, 23].map((dayOffset) => createShift(hospital, dayOffset, TEMPLATES.day)),
      createShift(hospital, 12, TEMPLATES.onCall),
      createShift(hospital, 19, TEMPLATES.overtime, { bonus: '150' }),
      createShift(hospital, 24, TEMPLATES.paidTimeOff),
      createShift(hospital, 9, TEMPLATES.night, {
        premiumIds: ['charge'],
        note: 'Bring the badge for the new med room.',
      }),
      createShift(hospital, 15, TEMPLATES.night, { status: 'cancelled' }),
      createShift(hospital, 17, TEMPLATES.night, { customName: 'Float' }),
      ...[0, 1, 2, 8, 10, 16].map((dayOffset) => createShift(hospital, dayOffset, TEMPLATES.night)),
    ],
    rotations: [
      {
        id: 'nights',
        workplaceId: hospital.id,
        presetName: '2-2-3',
        pattern: [2, 2, 3, 2, 2, 3],
        template: TEMPLATES.night,
        anchor: addDays(periodAnchor, 36),
      },
    ],
  };
}
