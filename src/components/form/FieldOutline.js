import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/tokens.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

/** The outlined box of an input, with its `label` above the value. */
export function FieldOutline({ label, isActive, isInvalid, children, ...props }) {
  const { colors } = useTheme();
  const accent = (isInvalid && 'error') || (isActive && 'primary') || null;

  return (
    <Touchable
      style={[styles.outline, { borderColor: colors[accent ?? 'outlineVariant'] }]}
      {...props}
    >
      <Text aria-hidden variant="small" color={accent ?? 'onSurfaceVariant'}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
});
