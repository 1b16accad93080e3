import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/tokens.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { calendarStrings } from '../../i18n/calendarStrings.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { UsualShiftTile } from './UsualShiftTile.js';

/** Replaces the footer and the tab bar during quick add. `quickAdd` comes from `useQuickAdd`. */
export function QuickAddBar({ quickAdd }) {
  const { usualShifts, selectedShift, selectShift, canUndo, undoChange, stopQuickAdd } = quickAdd;
  const navigation = useNavigation();
  const schedule = useSchedule();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useBackHandler(stopQuickAdd, useIsFocused());

  function handleOtherTimes() {
    stopQuickAdd();
    navigation.navigate('ShiftEditor');
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, SPACING.sm), backgroundColor: colors.surface },
      ]}
    >
      <View style={styles.header}>
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.bar} style={styles.hint}>
          {calendarStrings.quickAddHint}
        </Text>
        <Button
          variant="text"
          label={commonStrings.undo}
          disabled={!canUndo}
          onPress={undoChange}
        />
        <Button label={commonStrings.done} onPress={stopQuickAdd} style={styles.doneButton} />
      </View>
      <ScrollView
        role="radiogroup"
        aria-label={calendarStrings.usualShifts}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {usualShifts.map((usualShift) => (
          <UsualShiftTile
            key={usualShift.key}
            usualShift={usualShift}
            isSelected={usualShift === selectedShift}
            workplace={findWorkplace(schedule, usualShift.workplaceId)}
            onSelect={selectShift}
          />
        ))}
        <Button
          variant="text"
          icon="plus"
          label={calendarStrings.otherTimes}
          onPress={handleOtherTimes}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    boxShadow: '0 -2px 10px rgba(20, 24, 31, 0.12)',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  hint: { flex: 1 },
  doneButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  tiles: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
