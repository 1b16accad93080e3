import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/tokens.js';
import { SHIFT_TYPES } from '../../domain/shifts/shiftTypes.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';
import { Card } from '../Card.js';
import { FittedText } from '../FittedText.js';
import { OptionTile } from '../OptionTile.js';
import { ShiftIcon } from '../ShiftIcon.js';

/** A card of `types`, in the colours of `workplace`. */
export function ShiftTypePicker({ types = SHIFT_TYPES, workplace, value, onChange }) {
  return (
    <Card role="radiogroup" aria-label={shiftStrings.shiftType} style={styles.grid}>
      {types.map((type) => (
        <OptionTile
          key={type}
          aria-label={shiftStrings.typeNames[type]}
          isSelected={type === value}
          onPress={() => onChange(type)}
          style={styles.tile}
        >
          <ShiftIcon shift={{ type }} workplace={workplace} />
          <FittedText variant={type === value ? 'smallStrong' : 'small'}>
            {shiftStrings.typeNames[type]}
          </FittedText>
        </OptionTile>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm },
  tile: { width: '25%', alignItems: 'center', gap: SPACING.xs, paddingVertical: 6 },
});
