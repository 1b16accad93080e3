import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Hint } from '../../components/Hint.js';
import { SPACING } from '../../constants/tokens.js';
import { useDataActions } from '../../contexts/DataContext.js';
import { resetToRotation } from '../../domain/shifts/shiftEdits.js';
import { daySheetStrings } from '../../i18n/daySheetStrings.js';

/** A short message beside the one action that resolves it. */
export function PromptRow({ message, actionLabel, onPress }) {
  return (
    <View style={styles.row}>
      <Hint color="overtime" style={styles.message}>
        {message}
      </Hint>
      <Button variant="text" label={actionLabel} onPress={onPress} style={styles.button} />
    </View>
  );
}

/** Offers to undo the exception of `rotationId` on `date`. */
export function RotationResetRow({ message, rotationId, date }) {
  const { updateSchedule } = useDataActions();

  function handleReset() {
    updateSchedule((schedule) => resetToRotation(schedule, { rotationId, date }), {
      undoMessage: daySheetStrings.resetDone,
    });
  }

  return (
    <PromptRow
      message={message}
      actionLabel={daySheetStrings.resetToRotation}
      onPress={handleReset}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
  button: { maxWidth: '60%', marginRight: -SPACING.md },
});
