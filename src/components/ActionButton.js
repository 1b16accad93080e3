import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';
import { SPACING } from '../constants/tokens.js';

/** The FAB. `isFloating` pins it to the bottom right of its parent. */
export function ActionButton({ icon, label, isSecondary, isFloating, onPress }) {
  const { colors } = useTheme();
  return (
    <FAB
      icon={icon}
      accessibilityLabel={label}
      mode={isSecondary ? 'flat' : 'elevated'}
      animated={false}
      color={isSecondary ? colors.onPrimaryContainer : colors.onPrimary}
      onPress={onPress}
      style={[
        { backgroundColor: isSecondary ? colors.primaryContainer : colors.primary },
        isFloating && styles.floating,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
});
