import { evaluateLayout } from './iosWidgetRuntime.js';

const WIDGET_FAMILIES = { small: 'systemSmall', medium: 'systemMedium' };

let userDefaults;

/** Stands in for WidgetObject.swift of expo-widgets. */
class FakeNativeWidget {
  constructor(name, layout) {
    userDefaults = { name, layout, timeline: [] };
  }

  updateTimeline(entries) {
    userDefaults.timeline = JSON.parse(JSON.stringify(entries, rejectNullValue));
  }
}

function rejectNullValue(key, value) {
  if (value === null || value === undefined) {
    throw new TypeError(`UserDefaults cannot store ${value} for key "${key}"`);
  }
  return value;
}

export function createIosHomeScreen(services) {
  globalThis.expo.modules.ExpoWidgets = { Widget: FakeNativeWidget };
  const { registerWidgets } = require('../../src/widgets/registerWidgets.ios.js');

  return {
    widgetBridge: registerWidgets(services),
    async advanceTo(now) {
      jest.setSystemTime(new Date(now));
    },
    getTree(size, colorScheme = 'light', widgetRenderingMode = 'fullColor') {
      const entry = userDefaults.timeline.findLast(({ timestamp }) => timestamp <= Date.now());
      const environment = { widgetFamily: WIDGET_FAMILIES[size], colorScheme, widgetRenderingMode };
      return evaluateLayout(userDefaults.layout, entry?.props ?? {}, environment);
    },
  };
}
