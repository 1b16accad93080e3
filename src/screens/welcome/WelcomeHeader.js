import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Icon } from '../../components/Icon.js';
import { ShiftIcon } from '../../components/ShiftIcon.js';
import { Text } from '../../components/Text.js';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants/tokens.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { welcomeStrings } from '../../i18n/welcomeStrings.js';

const ILLUSTRATED_TYPES = ['Day', 'Night', 'PaidTimeOff'];

export function WelcomeHeader() {
  // The smallest phones need the room for the form.
  const isNarrow = useIsNarrowScreen();
  return (
    <Banner style={styles.banner}>
      {!isNarrow && (
        <View style={[styles.row, styles.illustration]}>
          {ILLUSTRATED_TYPES.map((type) => (
            <ShiftIcon key={type} shift={{ type }} />
          ))}
        </View>
      )}
      <Text
        variant="headline"
        color="onBanner"
        role="heading"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {welcomeStrings.title}
      </Text>
      <Text color="onBanner">{welcomeStrings.message}</Text>
      <View style={[styles.row, styles.privacy]}>
        <Icon name="lock-outline" size="sm" color="onBannerVariant" />
        <Text variant="caption" color="onBannerVariant" style={styles.privacyText}>
          {welcomeStrings.privacy}
        </Text>
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADIUS.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  illustration: { marginBottom: SPACING.md },
  privacy: { marginTop: SPACING.sm },
  privacyText: { flex: 1 },
});
