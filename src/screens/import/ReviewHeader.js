import { StyleSheet, View } from 'react-native';
import { ColorDot } from '../../components/ColorDot.js';
import { LinkButton } from '../../components/LinkButton.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { needsOnCallRate } from '../../domain/import/importSelection.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { joinDetails } from '../../i18n/formatText.js';
import { importStrings } from '../../i18n/importStrings.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';
import { useImportDraft } from './ImportDraftContext.js';

/** Says where the shifts go, and what needs attention before they do. */
export function ReviewHeader({
  workplace,
  breakMin,
  onCallRate,
  selectedItems,
  isUpToDate,
  unreadableCount,
}) {
  const closeScreen = useCloseScreen();
  const { form } = useImportDraft();
  const hasUnpaidOnCall = onCallRate === null && selectedItems.some(needsOnCallRate);
  const breakText = breakMin > 0 ? shiftStrings.breakLength(breakMin) : importStrings.noBreak;

  /** The message also scrolls the field into view. The next edit or submission clears it. */
  function showOnCallRateField() {
    closeScreen();
    form.setError('onCallRate', { message: importStrings.onCallRatePrompt });
  }

  return (
    <View style={styles.header}>
      <View style={styles.destination}>
        <ColorDot color={workplace.color} />
        <Text variant="label" color="onSurfaceVariant" style={styles.destinationText}>
          {joinDetails(workplace.name, !isUpToDate && breakText)}
        </Text>
      </View>
      {isUpToDate && unreadableCount === 0 && (
        <Notice
          tone="success"
          title={importStrings.upToDateTitle}
          message={importStrings.upToDateMessage}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={importStrings.unreadableTitle(unreadableCount)}
          message={importStrings.unreadableHint}
        />
      )}
      {hasUnpaidOnCall && (
        <Notice message={importStrings.unpaidOnCall}>
          <LinkButton
            icon="pencil-outline"
            label={importStrings.setOnCallRate}
            onPress={showOnCallRateField}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  destination: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  destinationText: { flexShrink: 1 },
});
