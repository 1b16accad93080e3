import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/Hint.js';
import { Icon } from '../../components/Icon.js';
import { Selectable } from '../../components/Selectable.js';
import { ShiftIcon } from '../../components/ShiftIcon.js';
import { Text } from '../../components/Text.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens.js';
import { isSelectable } from '../../domain/import/importSelection.js';
import { isCancelled } from '../../domain/shifts/shiftStatus.js';
import { getElapsedMinutes, getLocalStartDate } from '../../domain/shifts/shiftTiming.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { formatHours } from '../../i18n/formatNumbers.js';
import { joinDetails, joinSpoken } from '../../i18n/formatText.js';
import { importStrings } from '../../i18n/importStrings.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';

const STATUS_COLORS = {
  existing: 'positive',
  move: 'primary',
  retitle: 'primary',
  cancel: 'error',
  remove: 'error',
};

/** One item of the import plan: its date, its times, and what importing it would do. */
export function ItemRow({ item, workplace, isSelected, onToggle }) {
  const formatters = useFormatters();
  const { shift } = item;
  const date = formatters.formatDate(item.date);
  const times = shift ? formatters.formatShiftTimes(shift) : importStrings.allDay;
  const status = describeStatus(item, isSelected, formatters);
  const Container = isSelectable(item) ? Selectable : View;
  const containerProps = isSelectable(item)
    ? { role: 'checkbox', isSelected, onPress: onToggle }
    : { accessible: true };

  return (
    <Container
      aria-label={joinSpoken(date, shift && shiftStrings.typeNames[shift.type], times, status)}
      style={styles.row}
      {...containerProps}
    >
      <ItemMark item={item} isSelected={isSelected} />
      <View style={styles.texts}>
        <Text style={shift && isCancelled(shift) && styles.cancelled}>
          {joinDetails(date, shift && formatHours(getElapsedMinutes(shift)))}
        </Text>
        <Hint>{times}</Hint>
        {status ? (
          <Text variant="captionStrong" color={getStatusColor(item, isSelected)}>
            {status}
          </Text>
        ) : null}
      </View>
      {shift && <ShiftIcon shift={shift} workplace={workplace} />}
    </Container>
  );
}

function ItemMark({ item, isSelected }) {
  if (!isSelectable(item)) return <InactiveMark isExisting={item.action === 'existing'} />;
  return isSelected ? (
    <Icon name="checkbox-marked" color="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" color="outline" />
  );
}

/** Takes the place of the checkbox in a row that cannot be selected. */
export function InactiveMark({ isExisting }) {
  return isExisting ? (
    <Icon name="check-circle-outline" color="positive" />
  ) : (
    <Icon name="calendar-blank-outline" color="outline" />
  );
}

function getStatusColor({ action, warning }, isSelected) {
  if (action === 'remove' && !isSelected) return 'onSurfaceVariant';
  if (warning === 'editedHere') return 'overtime';
  return STATUS_COLORS[action] ?? (warning ? 'overtime' : 'onSurfaceVariant');
}

function describeStatus(item, isSelected, formatters) {
  const { action, candidate, shift, previousShift, warning } = item;
  if (action === 'unmapped') return '';
  if (action === 'existing') return importStrings.alreadyThere;
  if (action === 'remove') {
    return joinDetails(shift.customName, isSelected && importStrings.willRemove);
  }
  if (warning === 'editedHere') {
    return action === 'move'
      ? importStrings.movedHere(describePreviousTiming(item, formatters))
      : importStrings.restoredHere;
  }

  const { isAllDay, partIndex, partCount } = candidate;
  return joinDetails(
    partCount > 1 && !isAllDay && importStrings.part(partIndex, partCount),
    action === 'add' && isCancelled(shift) && shiftStrings.statuses.cancelled,
    action === 'cancel' && importStrings.nowCancelled,
    action === 'move' && importStrings.movedFrom(describePreviousTiming(item, formatters)),
    previousShift && previousShift.type !== shift.type && importStrings.nowType(shift.type),
    importStrings.warnings[warning],
  );
}

function describePreviousTiming({ date, previousShift }, { formatDate, formatShiftTimes }) {
  const previousDate = getLocalStartDate(previousShift);
  return previousDate === date ? formatShiftTimes(previousShift) : formatDate(previousDate);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
