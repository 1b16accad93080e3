import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { useDataActions, useSettings } from '../../contexts/DataContext.js';
import { THEME_PREFERENCES } from '../../domain/settingsSchema.js';
import { WEEKDAY_NAMES } from '../../i18n/formatDates.js';
import { settingsStrings } from '../../i18n/settingsStrings.js';

const THEME_OPTIONS = THEME_PREFERENCES.map((value) => ({
  value,
  label: settingsStrings.themes[value],
}));
const WEEK_START_OPTIONS = [0, 1].map((value) => ({ value, label: WEEKDAY_NAMES[value] }));

export function PreferencesCard() {
  const navigation = useNavigation();
  const settings = useSettings();
  const { updateSettings } = useDataActions();

  return (
    <Card title={settingsStrings.preferences} isList>
      <ChoiceRow
        icon="theme-light-dark"
        label={settingsStrings.theme}
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <ChoiceRow
        icon="calendar-start-outline"
        label={settingsStrings.weekStart}
        options={WEEK_START_OPTIONS}
        value={settings.weekStart}
        onChange={(weekStart) => updateSettings({ weekStart })}
      />
      <ListRow
        icon="cash"
        title={settingsStrings.currency}
        description={settings.currency}
        onPress={() => navigation.navigate('Currency')}
      />
    </Card>
  );
}

function ChoiceRow({ icon, ...chipProps }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="primary" />
      <View style={styles.content}>
        <Text variant="bodyStrong">{chipProps.label}</Text>
        <ChoiceChips {...chipProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.sm },
  content: { flex: 1, paddingTop: SPACING.xxs },
});
