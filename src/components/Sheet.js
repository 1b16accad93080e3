import { useMemo, useState } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATION, MAX_FONT_SCALE, RADIUS, SPACING } from '../constants/tokens.js';
import { useEntranceAnimation } from '../hooks/useEntranceAnimation.js';
import { commonStrings } from '../i18n/commonStrings.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

const ENTRANCE_DISTANCE = 120;
const DISMISS_DISTANCE = 80;

/** A bottom sheet over a backdrop. Close, a tap outside and a downward drag call `onDismiss`. */
export function Sheet({ title, subtitle, footer, onDismiss, children }) {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useEntranceAnimation(DURATION.long);
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [translateY] = useState(() =>
    Animated.add(
      dragOffset,
      progress.interpolate({ inputRange: [0, 1], outputRange: [ENTRANCE_DISTANCE, 0] }),
    ),
  );

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(SPACING.sm)
        .onUpdate(({ translationY }) => dragOffset.setValue(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
          if (translationY > DISMISS_DISTANCE) onDismiss();
          else {
            Animated.spring(dragOffset, {
              toValue: 0,
              bounciness: 0,
              useNativeDriver: true,
            }).start();
          }
        }),
    [dragOffset, onDismiss],
  );

  return (
    <View
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, opacity: progress }]}
      >
        <Pressable onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      <Animated.View
        style={[
          styles.panel,
          dark && [styles.darkPanel, { borderColor: colors.outlineVariant }],
          {
            paddingBottom: insets.bottom + SPACING.md,
            backgroundColor: colors.background,
            transform: [{ translateY }],
          },
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
            <View style={styles.header}>
              <View style={styles.fill}>
                <Text
                  variant="titleLarge"
                  role="heading"
                  maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon="close" label={commonStrings.close} onPress={onDismiss} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  darkPanel: { marginHorizontal: -1, borderWidth: 1, borderBottomWidth: 0 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
    opacity: 0.6,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
