import { StyleSheet, View } from 'react-native';
import { getWorkplaceColor } from '../../constants/shiftColors.js';
import { getWorkplaceName } from '../../i18n/shiftStrings.js';
import { ColorDot } from '../ColorDot.js';
import { Text } from '../Text.js';

/** A workplace's colour and name. `workplace` is undefined when it was lost to corruption. */
export function WorkplaceLabel({ workplace, variant = 'caption' }) {
  return (
    <View style={styles.row}>
      <ColorDot color={getWorkplaceColor(workplace)} />
      <Text variant={variant} style={styles.name}>
        {getWorkplaceName(workplace)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  name: { flex: 1 },
});
