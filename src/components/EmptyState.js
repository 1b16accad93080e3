import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Fills its parent with an icon, a title and a message. `children` are its action buttons. */
export function EmptyState({ icon, title, message, children }) {
  const { colors } = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.iconCircle, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size="xl" color="primary" />
      </View>
      <Text variant="titleLarge" role="heading" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  iconCircle: { padding: SPACING.xl, marginBottom: SPACING.sm, borderRadius: RADIUS.full },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
