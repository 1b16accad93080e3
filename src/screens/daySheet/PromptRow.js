import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Hint } from '../../components/Hint.js';
import { SPACING } from '../../constants/tokens.js';

/** A short message beside the one action that resolves it. */
export function PromptRow({ message, actionLabel, onPress }) {
  return (
    <View style={styles.row}>
      <Hint color="overtime" style={styles.message}>
        {message}
      </Hint>
      <Button variant="text" label={actionLabel} onPress={onPress} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
  button: { maxWidth: '60%', marginRight: -SPACING.md },
});
