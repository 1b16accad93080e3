import { Platform } from 'react-native';
import { createFakeStorage } from '../../dev/fakeStorage.js';
import {
  createWidgetSnapshot,
  createWidgetTimeline,
} from '../../src/domain/widget/widgetTimeline.js';
import { buildSchedule } from '../builders.js';
import { createFakeServices } from '../fakeServices.js';
import { createAndroidHomeScreen } from './androidHomeScreen.js';
import { createIosHomeScreen } from './iosHomeScreen.js';

/**
 * Runs the platform's real bridge, layout and widget library over a fake native module. Returns
 * `widgetBridge`; `getTree(size, colorScheme)`, the layout that native code would draw; and
 * `advanceTo(now)`, which lets time pass with the app closed.
 */
export function createHomeScreen(services) {
  const create = Platform.select({ ios: createIosHomeScreen, android: createAndroidHomeScreen });
  return create({ ...createFakeServices(), storage: createFakeStorage(), ...services });
}

/** Publishes `buildSchedule(collections)` at 3 PM on Tuesday 2027-01-12 to a new home screen. */
export async function publishSchedule(collections, services) {
  const now = Date.parse('2027-01-12T15:00:00-05:00');
  jest.setSystemTime(now);
  const schedule = buildSchedule(collections);
  const homeScreen = createHomeScreen(services);
  await homeScreen.widgetBridge.publish(
    createWidgetSnapshot(schedule, now),
    createWidgetTimeline(schedule, now),
  );
  return homeScreen;
}
