import { addDays, getWeekRange } from '../../src/domain/dates.js';
import { scheduleSchema } from '../../src/domain/scheduleSchema.js';
import { settingsSchema } from '../../src/domain/settingsSchema.js';
import { createCrowdedSchedule } from './crowdedSchedule.js';
import { createLargeSchedule } from './largeSchedule.js';
import { createSampleWorkplaces } from './sampleRecords.js';
import { createTypicalSchedule } from './typicalSchedule.js';

const SAMPLES = {
  empty: () => ({}),
  oneWorkplace: (periodAnchor) => ({ workplaces: [createSampleWorkplaces(periodAnchor).clinic] }),
  typical: createTypicalSchedule,
  crowded: createCrowdedSchedule,
  medium: (periodAnchor) => createLargeSchedule(periodAnchor, 250),
  large: (periodAnchor) => createLargeSchedule(periodAnchor, 2500),
};

/** Returns the `{ schedule, settings }` of the sample `name`, with dates around `today`. */
export function createSampleData(name, today) {
  if (!SAMPLES[name]) {
    throw new RangeError(`Unknown sample "${name}"; expected ${Object.keys(SAMPLES).join(', ')}`);
  }
  const periodAnchor = addDays(getWeekRange(today, 0).startDate, -7);
  return {
    schedule: scheduleSchema.parse(SAMPLES[name](periodAnchor)),
    settings: settingsSchema.parse({ onboarded: true }),
  };
}
