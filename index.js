import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App.js';
import { deviceServices } from './src/deviceServices.js';
import { enableTimeZoneReload } from './src/services/timeZoneReload.js';
// eslint-disable-next-line import/extensions -- Metro selects the .ios.js or .android.js file.
import { registerWidgets } from './src/widgets/registerWidgets';

// Android also runs this module without a screen, to refresh a widget.
const services = { ...deviceServices, widgetBridge: registerWidgets(deviceServices) };

preventAutoHideAsync();
enableTimeZoneReload();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
