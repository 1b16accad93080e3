import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { PAPER_THEMES } from '../constants/paperThemes.js';
import { useSettings } from '../contexts/DataContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { ToastHost } from './ToastHost.js';

/** Returns the Paper theme for `preference`: "system", "light" or "dark". */
export function usePaperTheme(preference) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? PAPER_THEMES.dark : PAPER_THEMES.light;
}

export function AppThemeProvider({ children }) {
  const { systemAppearance } = useServices();
  const preference = useSettings()?.theme ?? 'system';
  const theme = usePaperTheme(preference);

  useEffect(() => {
    systemAppearance.setColorScheme(preference);
  }, [systemAppearance, preference]);

  useEffect(() => {
    systemAppearance.setBackgroundColor(theme.colors.background);
  }, [systemAppearance, theme]);

  // The toast is outside PaperProvider's portal host, or it would appear under dialogs.
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      <PaperProvider theme={theme}>{children}</PaperProvider>
      <ToastHost />
    </ThemeProvider>
  );
}
