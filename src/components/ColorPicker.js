import { StyleSheet, View } from 'react-native';
import { getTextColorOn } from '../constants/colors.js';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/tokens.js';
import { workplaceStrings } from '../i18n/workplaceStrings.js';
import { Icon } from './Icon.js';
import { Selectable } from './Selectable.js';

/** `palette` maps the keys of `workplaceStrings.colorNames` to colour values. */
export function ColorPicker({ label, palette, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {Object.entries(palette).map(([key, color]) => (
        <Selectable
          key={key}
          aria-label={workplaceStrings.colorNames[key]}
          isSelected={color === value}
          onPress={() => onChange(color)}
          style={[styles.target, color === value && { borderColor: color }]}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Icon name="check" size="md" color={getTextColorOn(color)} />}
          </View>
        </Selectable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.full,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
