import { act, render, screen } from '@testing-library/react-native';
import { App } from '../App.js';
import { createFakeStorage } from '../dev/fakeStorage.js';
import { settingsSchema } from '../src/domain/settingsSchema.js';
import { encodeEntries } from '../src/services/storage/repository.js';
import { buildSchedule } from './builders.js';
import { captureDeviceListeners } from './deviceEvents.js';
import { createFakeServices } from './fakeServices.js';
import { flushUpdates } from './flushUpdates.js';
import { openRepository } from './openRepository.js';

/** A Tuesday, in the week of January 10–16 and the pay period of January 3–16. */
const DEFAULT_NOW = '2027-01-12T15:00:00-05:00';

/** Returns a fake storage that holds `buildSchedule(collections)` for an onboarded user. */
export function createSeededStorage({ settings, ...collections } = {}) {
  return createFakeStorage(
    encodeEntries({
      schedule: buildSchedule(collections),
      settings: settingsSchema.parse({ onboarded: true, ...settings }),
    }),
  );
}

/**
 * Renders the whole app and returns its services. `services` replaces individual fakes. The other
 * options go to `createSeededStorage`.
 */
export async function renderApp({ now = DEFAULT_NOW, services: overrides, ...data } = {}) {
  jest.setSystemTime(new Date(now));
  captureDeviceListeners();
  const services = { ...createFakeServices(), storage: createSeededStorage(data), ...overrides };
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

export function renderFreshInstall(services) {
  return renderApp({ services: { storage: createFakeStorage(), ...services } });
}

/** Simulates killing the app and launching it again on the same `storage`. */
export async function restartApp({ storage }) {
  await act(async () => screen.unmount());
  return renderApp({ now: Date.now(), services: { storage } });
}

/** Returns the `{ schedule, settings }` that a launch would load from `storage`. */
export async function readStoredData({ storage }) {
  return (await openRepository(createFakeStorage(storage.values))).data;
}

export async function readStoredShifts(services) {
  return (await readStoredData(services)).schedule.shifts;
}
