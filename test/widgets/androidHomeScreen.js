import { AppRegistry, NativeModules } from 'react-native';
import widgetNames from '../../src/widgets/widgetNames.json';

const PLACED_WIDGETS = {
  small: { widgetId: 1, widgetName: widgetNames.android.small, width: 160, height: 180 },
  medium: { widgetId: 2, widgetName: widgetNames.android.medium, width: 340, height: 180 },
  minSmall: { widgetId: 3, widgetName: widgetNames.android.small, width: 110, height: 110 },
  minMedium: { widgetId: 4, widgetName: widgetNames.android.medium, width: 250, height: 110 },
};

const treesByWidgetId = new Map();

/** Stands in for AndroidWidgetModule.java of react-native-android-widget. */
const fakeNativeModule = {
  getWidgetInfo: async (name) =>
    Object.values(PLACED_WIDGETS).filter(({ widgetName }) => widgetName === name),
  drawWidgetById: (trees, _widgetName, widgetId) => treesByWidgetId.set(widgetId, trees),
};

export function createAndroidHomeScreen(services) {
  treesByWidgetId.clear();
  NativeModules.AndroidWidget = fakeNativeModule;
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const { registerWidgets } = require('../../src/widgets/registerWidgets.android.js');
  const widgetBridge = registerWidgets(services);
  const [, getTask] = registerTask.mock.lastCall;

  return {
    widgetBridge,
    async advanceTo(now) {
      jest.setSystemTime(new Date(now));
      for (const widgetInfo of Object.values(PLACED_WIDGETS)) {
        await getTask()({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });
      }
    },
    getTree: (size, colorScheme = 'light') =>
      treesByWidgetId.get(PLACED_WIDGETS[size].widgetId)[colorScheme],
  };
}
