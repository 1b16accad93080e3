import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { FittedText } from '../../components/FittedText.js';
import { Hint } from '../../components/Hint.js';
import { SPACING } from '../../constants/tokens.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { earningsStrings } from '../../i18n/earningsStrings.js';
import { formatHours } from '../../i18n/formatNumbers.js';
import { joinSpoken } from '../../i18n/formatText.js';

const { hours: labels } = earningsStrings;

function createHourTile(label, minutes, color) {
  return { label, value: formatHours(minutes), color };
}

/** Double time and holiday hours appear only in a period that has some. */
export function listPeriodTiles(earnings) {
  const { doubleTimeMinutes, holidayMinutes } = earnings;
  return [
    createHourTile(labels.regular, earnings.regularMinutes, 'primary'),
    createHourTile(labels.overtime, earnings.overtimeMinutes, 'overtime'),
    doubleTimeMinutes > 0 && createHourTile(labels.doubleTime, doubleTimeMinutes, 'overtime'),
    holidayMinutes > 0 && createHourTile(labels.holiday, holidayMinutes, 'positive'),
    createHourTile(labels.night, earnings.nightMinutes, 'night'),
  ].filter(Boolean);
}

export function listYearTiles(earnings) {
  return [
    createHourTile(labels.worked, earnings.workedMinutes, 'primary'),
    createHourTile(earningsStrings.yearOvertime, earnings.allOvertimeMinutes, 'overtime'),
    createHourTile(labels.night, earnings.nightMinutes, 'night'),
  ];
}

/** A wrapping row of coloured figures. A tile is `{ label, value, color }`. */
export function NumberTiles({ tiles }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.row}>
      {tiles.map(({ label, value, color }) => (
        <Card
          key={label}
          accessible
          aria-label={joinSpoken(label, value)}
          style={[
            styles.tile,
            isNarrow && styles.narrowTile,
            tiles.length === 4 && styles.halfTile,
          ]}
        >
          <FittedText variant={isNarrow ? 'subtitle' : 'titleLarge'} color={color}>
            {value}
          </FittedText>
          <Hint variant="small">{label}</Hint>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  halfTile: { minWidth: '45%' },
  narrowTile: { minWidth: '25%', paddingHorizontal: 10 },
});
