import { toLocalDate } from '../../src/domain/dates.js';
import { encodeEntries } from '../../src/services/storage/repository.js';
import { createFakeStorage } from '../fakeStorage.js';
import { createSampleData } from '../samples/sampleData.js';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.js';
import { browserFileExporter } from './browserFileExporter.js';
import { pickBrowserFile } from './browserFilePicker.js';

/**
 * Stand-ins for the services that a browser lacks. `?sample=<name>` in the address starts on
 * sample data in memory, and leaves the browser's stored data alone.
 */
export function createBrowserServices() {
  const sampleName = new URLSearchParams(window.location.search).get('sample');
  return {
    DateTimePicker: BrowserDateTimePicker,
    fileExporter: browserFileExporter,
    getDeviceLocale: getBrowserLocale,
    pickFile: pickBrowserFile,
    systemAppearance: browserAppearance,
    ...(sampleName && { storage: createSampleStorage(sampleName) }),
  };
}

function createSampleStorage(sampleName) {
  return createFakeStorage(encodeEntries(createSampleData(sampleName, toLocalDate(Date.now()))));
}

/** expo-localization's web build reports neither the week start nor the clock format. */
function getBrowserLocale() {
  const locale = new Intl.Locale(navigator.language).maximize();
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return {
    weekStart: locale.getWeekInfo?.().firstDay === 1 ? 1 : 0,
    uses24HourClock: !hour12,
    regionCode: locale.region,
  };
}

const browserAppearance = {
  setColorScheme(preference) {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
  setBackgroundColor(color) {
    document.getElementById('root').style.backgroundColor = color;
  },
};
