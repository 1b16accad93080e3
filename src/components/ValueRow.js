import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens.js';
import { joinSpoken } from '../i18n/formatText.js';
import { Hint } from './Hint.js';
import { Text } from './Text.js';

/** A `label` with an optional `detail`, and a right-aligned `value`. */
export function ValueRow({ leading, label, detail, value, isStrong }) {
  return (
    <View accessible aria-label={joinSpoken(label, detail, value)} style={styles.row}>
      {leading}
      <View style={styles.labels}>
        <Text variant={isStrong ? 'bodyStrong' : 'body'} style={styles.text}>
          {label}
        </Text>
        {detail ? <Hint style={styles.text}>{detail}</Hint> : null}
      </View>
      <Text variant="bodyStrong" isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
