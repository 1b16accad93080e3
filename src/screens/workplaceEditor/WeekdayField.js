import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../components/FittedText.js';
import { OptionTile } from '../../components/OptionTile.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens.js';
import { useSettings } from '../../contexts/DataContext.js';
import { listWeekdays } from '../../domain/dates.js';
import { SHORT_WEEKDAY_NAMES, WEEKDAY_NAMES } from '../../i18n/formatDates.js';

/** Picks a weekday for form field `name`. `impliedWeekday` is shown while the field is null. */
export function WeekdayField({ name, label, impliedWeekday }) {
  const { weekStart } = useSettings();
  const { field } = useController({ name });

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {listWeekdays(weekStart).map((weekday) => (
        <OptionTile
          key={weekday}
          aria-label={`${label} ${WEEKDAY_NAMES[weekday]}`}
          isSelected={weekday === (field.value ?? impliedWeekday)}
          onPress={() => field.onChange(weekday)}
          style={styles.tile}
        >
          <FittedText variant="captionStrong">{SHORT_WEEKDAY_NAMES[weekday]}</FittedText>
        </OptionTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: SPACING.xs },
  tile: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
