import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../constants/tokens.js';
import { useCloseScreen } from '../hooks/useCloseScreen.js';
import { commonStrings } from '../i18n/commonStrings.js';
import { IconButton } from './IconButton.js';
import { HEADER_HEIGHT } from './TabScreen.js';
import { Text } from './Text.js';

const EXIT_BUTTONS = {
  back: { icon: 'arrow-left', label: commonStrings.back },
  close: { icon: 'close', label: commonStrings.close },
};

/**
 * The frame of a pushed screen: a centred `title`, and a `footer` that stays above the keyboard.
 * `exitButton` is "back", "close" or null.
 */
export function StackScreen({ title, exitButton = 'back', headerEnd, footer, children }) {
  const closeScreen = useCloseScreen();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms pad.
    // The keyboard covers the bottom inset, which the negative offset gives back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}
    >
      <View style={styles.header}>
        <View style={styles.headerSide}>
          {exitButton && <IconButton {...EXIT_BUTTONS[exitButton]} onPress={closeScreen} />}
        </View>
        {title && (
          <Text
            variant="title"
            role="heading"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            style={styles.fill}
          >
            {title}
          </Text>
        )}
        <View style={styles.headerSide}>{headerEnd}</View>
      </View>
      <View style={[styles.fill, !footer && { marginBottom: insets.bottom }]}>{children}</View>
      {footer && (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: insets.bottom + SPACING.md,
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
            },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.xs,
  },
  headerSide: { minWidth: MIN_TOUCH_SIZE },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
});
