import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { commonStrings } from '../../i18n/commonStrings.js';

export function LoadingScreen() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={commonStrings.loading}
      size="large"
      color={colors.primary}
      style={[styles.screen, { backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
