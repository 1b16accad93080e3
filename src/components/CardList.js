import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens.js';

const FLOATING_BUTTON_CLEARANCE = 88;

/** A FlashList of cards. `hasFloatingButton` keeps the last one clear of an ActionButton. */
export function CardList({ hasFloatingButton, ...props }) {
  return (
    <FlashList
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasFloatingButton && styles.clearance]}
      {...props}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  separator: { height: SPACING.md },
});
