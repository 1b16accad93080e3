import { StyleSheet, View } from 'react-native';
import { getTextColorOn } from '../constants/colors.js';
import { getShiftColor } from '../constants/shiftColors.js';
import { SHIFT_ICONS } from '../constants/shiftIcons.js';
import { RADIUS } from '../constants/tokens.js';
import { Icon } from './Icon.js';

export const ICON_TILE_SIZE = 40;

/** An icon on a rounded square of `color`. */
export function IconTile({ icon, color }) {
  return (
    <View style={[styles.tile, { backgroundColor: color }]}>
      <Icon name={icon} size="md" color={getTextColorOn(color)} />
    </View>
  );
}

/** The type's icon on the type's colour at `workplace`. `shift` can also be a template. */
export function ShiftIcon({ shift, workplace }) {
  return <IconTile icon={SHIFT_ICONS[shift.type]} color={getShiftColor(shift, workplace)} />;
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
