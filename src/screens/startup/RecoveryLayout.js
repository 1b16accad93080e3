import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';

/** A full-screen message with one action. It needs only the theme and safe-area providers. */
export function RecoveryLayout({ actionLabel, onAction, ...emptyStateProps }) {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState {...emptyStateProps}>
        <Button icon="refresh" label={actionLabel} onPress={() => onAction()} />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
