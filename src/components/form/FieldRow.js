import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';

/** Puts fields side by side at equal widths, or stacks them under large text. */
export function FieldRow({ children }) {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
