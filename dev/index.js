import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App.js';
import { deviceServices } from '../src/deviceServices.js';
import { createBrowserServices } from './browser/browserServices.js';
import { ignoreClicksAfterDrag } from './browser/dragClicks.js';
import { createFakeWidgetBridge } from './fakeWidgetBridge.js';

const services = {
  ...deviceServices,
  // Neither Expo Go nor a browser has the widget's native module.
  widgetBridge: createFakeWidgetBridge(),
  ...(Platform.OS === 'web' && createBrowserServices()),
};

if (Platform.OS === 'web') ignoreClicksAfterDrag();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
