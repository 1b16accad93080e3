import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTimePrompt } from '../../components/DateTimePrompt.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens.js';
import { isCancelled } from '../../domain/shifts/shiftStatus.js';
import { getLocalStartDate } from '../../domain/shifts/shiftTiming.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { daySheetStrings } from '../../i18n/daySheetStrings.js';

/** `actions` comes from `useShiftActions`. */
export function ShiftActionBar({ shift, actions }) {
  const [isPickingDate, setIsPickingDate] = useState(false);

  function handlePickDate(date) {
    setIsPickingDate(false);
    actions.handleMove(date);
  }

  return (
    <View style={styles.bar}>
      <Action icon="pencil-outline" label={commonStrings.edit} onPress={actions.handleEdit} />
      <Action
        icon="swap-horizontal"
        label={daySheetStrings.move}
        onPress={() => setIsPickingDate(true)}
      />
      {isCancelled(shift) ? (
        <Action icon="restore" label={daySheetStrings.restore} onPress={actions.handleRestore} />
      ) : (
        <Action icon="cancel" label={daySheetStrings.cancelShift} onPress={actions.handleCancel} />
      )}
      <Action
        icon="trash-can-outline"
        label={commonStrings.delete}
        onPress={actions.handleDelete}
      />
      {isPickingDate && (
        <DateTimePrompt
          mode="date"
          title={daySheetStrings.moveTo}
          value={getLocalStartDate(shift)}
          onConfirm={handlePickDate}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}

function Action({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size="md" color="primary" />
      <Text variant="smallStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minWidth: 56,
    minHeight: MIN_TOUCH_SIZE,
  },
});
