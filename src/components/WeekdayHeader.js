import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/tokens.js';
import { listWeekdays } from '../domain/dates.js';
import { SHORT_WEEKDAY_NAMES } from '../i18n/formatDates.js';
import { Text } from './Text.js';

/** The column titles of a calendar grid. Screen readers skip it, as each day names its weekday. */
export const WeekdayHeader = memo(function WeekdayHeader({ startWeekday }) {
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdays(startWeekday).map((weekday) => (
        <Text
          key={weekday}
          variant="microStrong"
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
          style={styles.name}
        >
          {SHORT_WEEKDAY_NAMES[weekday]}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  name: { flex: 1, textTransform: 'uppercase' },
});
