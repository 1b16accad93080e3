import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/tokens.js';
import { useDevicePreferences } from '../contexts/DevicePreferencesContext.js';
import { commonStrings } from '../i18n/commonStrings.js';
import { Button } from './Button.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';

/** Calls `onChoose` with a choice's value, or with null when cancelled. See `useDialog`. */
export function ChoiceDialog({
  title,
  message,
  choices,
  cancelLabel = commonStrings.cancel,
  onChoose,
}) {
  const { isMotionReduced } = useDevicePreferences();
  // A percentage would be of the dialog's own height on iOS, where Paper nests two views.
  const maxHeight = useWindowDimensions().height * 0.8;
  const handleCancel = () => onChoose(null);

  return (
    <Overlay onDismiss={handleCancel}>
      <Dialog
        visible
        theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
        onDismiss={handleCancel}
        style={[styles.dialog, { maxHeight }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <Text variant="titleLarge" role="heading">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
          <View style={styles.choices}>
            {choices.map(({ value, label, variant }) => (
              <Button key={label} label={label} variant={variant} onPress={() => onChoose(value)} />
            ))}
            <Button label={cancelLabel} variant="text" onPress={handleCancel} />
          </View>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.xl },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  choices: { gap: SPACING.sm, marginTop: SPACING.md },
});
