import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { FittedText } from '../../components/FittedText.js';
import { Text } from '../../components/Text.js';
import { MAX_FONT_SCALE, SPACING } from '../../constants/tokens.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { joinSpoken } from '../../i18n/formatText.js';

/** Shows a wrapping `message`, or a `title` over a `detail` that is cut before `detailSuffix`. */
export function StatusCardLayout({ leading, message, title, detail, detailSuffix, ...props }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Card aria-label={joinSpoken(message, title, detail)} style={styles.card} {...props}>
      {!isNarrow && <View style={styles.leading}>{leading}</View>}
      <View style={styles.texts}>
        {message ? (
          <Text variant="small" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
            {message}
          </Text>
        ) : (
          <>
            <FittedText variant={isNarrow ? 'smallStrong' : 'label'}>{title}</FittedText>
            <View style={styles.detailRow}>
              <DetailText style={styles.detail}>{detail}</DetailText>
              {detailSuffix && (
                <DetailText style={styles.detailSuffix}>{`\u00A0· ${detailSuffix}`}</DetailText>
              )}
            </View>
          </>
        )}
      </View>
    </Card>
  );
}

function DetailText(props) {
  return (
    <Text
      variant="small"
      color="onSurfaceVariant"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  leading: { minWidth: 32, alignItems: 'center' },
  texts: { flex: 1 },
  detailRow: { flexDirection: 'row' },
  detail: { flexShrink: 1 },
  detailSuffix: { flexShrink: 0 },
});
