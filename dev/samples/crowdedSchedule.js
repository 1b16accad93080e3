import { WORKPLACE_COLORS } from '../../src/constants/colors.js';
import { addDays } from '../../src/domain/dates.js';
import { PAY_PERIOD_TYPES } from '../../src/domain/workplaces/workplaceSchema.js';
import { createSampleShift, createSampleWorkplaces, TEMPLATES } from './sampleRecords.js';

const WORKPLACE_COUNT = 20;

/** Stresses layouts: twenty workplaces, names at their limits, full days and seven-digit totals. */
export function createCrowdedSchedule(periodAnchor) {
  const { hospital } = createSampleWorkplaces(periodAnchor);
  const colors = Object.values(WORKPLACE_COLORS);
  const templates = Object.values(TEMPLATES);

  const workplaces = Array.from({ length: WORKPLACE_COUNT }, (_, index) => ({
    ...hospital,
    id: `workplace-${index}`,
    name: `Northwestern Memorial Cardiothoracic ${index + 1}`,
    color: colors[index % colors.length],
    baseRate: '9876.54',
    otRule: 'california8',
    payPeriod: PAY_PERIOD_TYPES[index % PAY_PERIOD_TYPES.length],
  }));

  const shifts = Array.from({ length: 42 }, (_, dayIndex) =>
    workplaces.slice(0, (dayIndex % 4) + 1).map((workplace, index) =>
      createSampleShift(
        workplace.id,
        addDays(periodAnchor, dayIndex - 7),
        templates[(dayIndex + index) % templates.length],
        {
          customName: 'Cardiac step-down float pool 2',
          note: 'Swapped for the holiday weekend, and covering charge until the relief arrives.',
        },
      ),
    ),
  ).flat();

  const rotation = {
    id: 'days-and-nights',
    workplaceId: workplaces[0].id,
    presetName: 'DuPont',
    pattern: [4, 3, 3, 1, 3, 3, 4, 7],
    template: TEMPLATES.day,
    alternateTemplate: TEMPLATES.night,
    templateIndexes: [1, 0, 1, 0],
    anchor: addDays(periodAnchor, 36),
  };
  return { workplaces, shifts, rotations: [rotation] };
}
