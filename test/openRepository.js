import { settingsSchema } from '../src/domain/settingsSchema.js';
import { createRepository } from '../src/services/storage/repository.js';

export const DEFAULT_SETTINGS = settingsSchema.parse({});

/** Loads `storage` as a launch does. Returns the result with `updateData` and `updateSchedule`. */
export async function openRepository(storage) {
  const { loadData, updateData } = createRepository(storage, DEFAULT_SETTINGS);
  return {
    ...(await loadData()),
    updateData,
    updateSchedule: (transform) =>
      updateData((data) => ({ ...data, schedule: transform(data.schedule) })),
  };
}
