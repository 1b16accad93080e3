import { StatusBar } from 'expo-status-bar';
import { ThemeProvider } from 'react-native-paper';
import { usePaperTheme } from '../../components/AppThemeProvider.js';
import { startupStrings } from '../../i18n/startupStrings.js';
import { RecoveryLayout } from './RecoveryLayout.js';

/** The error boundary's fallback. A reset mounts the providers again, which reloads the data. */
export function CrashScreen({ resetErrorBoundary }) {
  return (
    <ThemeProvider theme={usePaperTheme('system')}>
      <StatusBar style="auto" />
      <RecoveryLayout
        icon="bandage"
        title={startupStrings.crashTitle}
        message={startupStrings.crashMessage}
        actionLabel={startupStrings.reopen}
        onAction={resetErrorBoundary}
      />
    </ThemeProvider>
  );
}
