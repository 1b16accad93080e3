import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { captureDeviceListeners, resumeApp } from '../../test/deviceEvents.js';
import { enableTimeZoneReload } from './timeZoneReload.js';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
  ['America/New_York', 0],
  ['America/Los_Angeles', 1],
])(
  'after a launch in New York, resuming in %s reloads %i times',
  async (timeZone, expectedCount) => {
    reloadAppAsync.mockClear();
    captureDeviceListeners();
    getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
    enableTimeZoneReload();

    getCalendars.mockReturnValue([{ timeZone }]);
    await resumeApp();

    expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
