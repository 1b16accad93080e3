import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/tokens.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A surface with an optional `title` and a `detail` beside it. `isList` suits ListRow children. */
export function Card({ title, detail, isList, style, children, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;

  return (
    <Container
      style={[styles.card, isList && styles.list, { backgroundColor: colors.surface }, style]}
      {...props}
    >
      {title ? (
        <View style={[styles.header, isList && styles.listHeader]}>
          <Text variant="subtitle" role="heading" style={styles.headerText}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="onSurfaceVariant" style={styles.headerText}>
              {detail}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    boxShadow: '0 1px 3px rgba(20, 24, 31, 0.07)',
  },
  list: { gap: 0, paddingVertical: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  listHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  headerText: { flexShrink: 1 },
});
