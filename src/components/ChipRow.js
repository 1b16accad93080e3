import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens.js';

/** Lays out chips in wrapping rows. */
export function ChipRow(props) {
  return <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
