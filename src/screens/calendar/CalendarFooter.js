import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton.js';
import { SPACING } from '../../constants/tokens.js';
import { useEditorNavigation } from '../../hooks/useEditorNavigation.js';
import { calendarStrings } from '../../i18n/calendarStrings.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';
import { StatusCard } from './StatusCard.js';

/** Sits below the grid, so that no button covers a day. A null `onQuickAdd` hides that button. */
export function CalendarFooter({ onQuickAdd }) {
  const openEditor = useEditorNavigation();
  return (
    <View style={styles.footer}>
      <StatusCard />
      {onQuickAdd && (
        <ActionButton
          isSecondary
          icon="calendar-multiple-check"
          label={calendarStrings.quickAdd}
          onPress={onQuickAdd}
        />
      )}
      <ActionButton
        icon="plus"
        label={shiftStrings.addShift}
        onPress={() => openEditor('ShiftEditor')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
