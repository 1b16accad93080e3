import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/tokens.js';
import { Selectable } from './Selectable.js';

/** A Selectable that is tinted and outlined when selected. `color` is its role otherwise. */
export function OptionTile({ color, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Selectable
      style={[
        styles.tile,
        props.isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.md },
});
