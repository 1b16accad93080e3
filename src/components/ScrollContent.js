import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants/tokens.js';

/** A screen's scrolling column of cards. */
export function ScrollContent(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
