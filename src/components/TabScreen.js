import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, SPACING } from '../constants/tokens.js';
import { Text } from './Text.js';

export const HEADER_HEIGHT = 48;

/** The frame of a tab: the top inset, and a large `title` with `headerEnd` beside it. */
export function TabScreen({ title, headerEnd, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {title && (
        <View style={styles.header}>
          <Text variant="headline" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
            {title}
          </Text>
          {headerEnd}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.lg,
  },
});
