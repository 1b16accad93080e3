import { createFakeWidgetBridge } from '../dev/fakeWidgetBridge.js';
import { systemClock } from '../src/services/systemClock.js';
import { FakeDateTimePicker } from './FakeDateTimePicker.js';

let idCount = 0;

/** Every service but `storage`. Jest's fake timers control the clock. */
export function createFakeServices() {
  return {
    clock: systemClock,
    createId: () => `id-${(idCount += 1)}`,
    getDeviceLocale: () => ({ weekStart: 0, uses24HourClock: false, regionCode: 'US' }),
    playSelectionHaptic: jest.fn(),
    systemAppearance: { setColorScheme: jest.fn(), setBackgroundColor: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    widgetBridge: createFakeWidgetBridge(),
    fileExporter: {
      sharePdf: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      deleteExportedFiles: jest.fn(),
    },
    pickFile: jest.fn(async () => null),
  };
}
