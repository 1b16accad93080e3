import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from './src/components/AppThemeProvider.js';
import { ICON_FONT } from './src/components/Icon.js';
import { OverlayHost } from './src/components/Overlay.js';
import { ClockProvider } from './src/contexts/ClockContext.js';
import { DataProvider, useLoadStatus } from './src/contexts/DataContext.js';
import { DevicePreferencesProvider } from './src/contexts/DevicePreferencesContext.js';
import { DialogProvider } from './src/contexts/DialogContext.js';
import { SelectionProvider } from './src/contexts/SelectionContext.js';
import { ServicesContext } from './src/contexts/ServicesContext.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { CrashScreen } from './src/screens/startup/CrashScreen.js';
import { LoadErrorScreen } from './src/screens/startup/LoadErrorScreen.js';
import { LoadingScreen } from './src/screens/startup/LoadingScreen.js';
import { WidgetPublisher } from './src/widgets/WidgetPublisher.js';

const FONTS = { Inter_400Regular, Inter_600SemiBold, ...ICON_FONT };

/** `services` are the device APIs or their stand-ins; see docs/architecture.md. */
export function App({ services }) {
  // Fonts load outside the error boundary, as the recovery screen uses them too.
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  useEffect(() => {
    services.fileExporter.deleteExportedFiles();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={() => hideSplashScreen()}>
          <ServicesContext value={services}>
            <DevicePreferencesProvider>
              <ClockProvider>
                <DataProvider>
                  <AppThemeProvider>
                    <AppContent areFontsSettled={areFontsLoaded || fontError !== null} />
                  </AppThemeProvider>
                </DataProvider>
              </ClockProvider>
            </DevicePreferencesProvider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ areFontsSettled }) {
  const { isLoaded, loadError } = useLoadStatus();
  const isReady = areFontsSettled && (isLoaded || loadError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return <LoadingScreen />;
  if (loadError) return <LoadErrorScreen error={loadError} />;
  return (
    <SelectionProvider>
      <OverlayHost>
        <DialogProvider>
          <RootNavigator />
        </DialogProvider>
      </OverlayHost>
      <WidgetPublisher />
    </SelectionProvider>
  );
}
