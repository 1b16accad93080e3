import { addDays } from '../../src/domain/dates.js';
import { createSampleShift, createSampleWorkplaces, TEMPLATES } from './sampleRecords.js';

/** Stored shifts continue this many days past `periodAnchor`, so that coming months are full. */
const FUTURE_DAY_COUNT = 120;

/** One stored shift a day for `shiftCount` days, at three workplaces, plus two rotations. */
export function createLargeSchedule(periodAnchor, shiftCount) {
  const { hospital, clinic, agency } = createSampleWorkplaces(periodAnchor);
  const workplaces = [hospital, clinic, agency];
  const { day, night, eightHour } = TEMPLATES;
  const templates = [...Object.values(TEMPLATES), day, night, eightHour, night];
  const firstDate = addDays(periodAnchor, FUTURE_DAY_COUNT - shiftCount);

  const shifts = Array.from({ length: shiftCount }, (_, index) =>
    createSampleShift(
      workplaces[index % workplaces.length].id,
      addDays(firstDate, index),
      templates[index % templates.length],
      {
        note: index % 10 === 0 ? 'Floated to the step-down unit.' : '',
        premiumIds: index % 6 === 0 ? ['charge'] : [],
      },
    ),
  );
  const rotations = [
    {
      id: 'nights',
      workplaceId: hospital.id,
      presetName: '2-2-3',
      pattern: [2, 2, 3, 2, 2, 3],
      template: night,
      anchor: firstDate,
    },
    {
      id: 'clinic-day',
      workplaceId: clinic.id,
      pattern: [1, 6],
      template: eightHour,
      anchor: firstDate,
    },
  ];
  return { workplaces, shifts, rotations };
}
