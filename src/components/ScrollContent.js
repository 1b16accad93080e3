import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens.js';

/** A screen's scrolling column of cards. `contentRef` receives the column, for measuring in it. */
export function ScrollContent({ contentRef, children, ...props }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...props}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
