import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const TONES = {
  info: { icon: 'information-outline', accent: 'primary', background: 'primaryContainer' },
  success: { icon: 'check-circle-outline', accent: 'positive', background: 'positiveContainer' },
  warning: { icon: 'alert-outline', accent: 'overtime', background: 'overtimeContainer' },
  error: { icon: 'alert-circle-outline', accent: 'error', background: 'errorContainer' },
};

/** An inline message. `children` go under the text. */
export function Notice({ tone = 'info', title, message, children }) {
  const { colors } = useTheme();
  const { icon, accent, background } = TONES[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size="md" color={accent} />
      <View aria-live="polite" style={styles.content}>
        {title ? <Text variant="label">{title}</Text> : null}
        {message ? <Text variant="caption">{message}</Text> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.md },
  content: { flex: 1, gap: SPACING.xxs, justifyContent: 'center' },
});
