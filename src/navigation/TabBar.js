import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FittedText } from '../components/FittedText.js';
import { Icon } from '../components/Icon.js';
import { Touchable } from '../components/Touchable.js';
import { RADIUS, SPACING } from '../constants/tokens.js';
import { commonStrings } from '../i18n/commonStrings.js';

const TAB_ICONS = {
  Calendar: { active: 'calendar-month', inactive: 'calendar-month-outline' },
  Rotations: { active: 'sync-circle', inactive: 'autorenew' },
  Earnings: { active: 'wallet', inactive: 'wallet-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

// VoiceOver has no trait for "tab".
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

/** The Material 3 navigation bar. A screen hides it with the option `isTabBarHidden`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const activeRoute = state.routes[state.index];
  if (descriptors[activeRoute.key].options.isTabBarHidden) return null;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, SPACING.xs),
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {state.routes.map((route) => (
        <Tab
          key={route.key}
          name={route.name}
          isActive={route === activeRoute}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

function Tab({ name, isActive, onPress }) {
  const { colors } = useTheme();
  const label = commonStrings.tabs[name];
  const color = isActive ? 'primary' : 'onSurfaceVariant';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isActive ? colors.primaryContainer : colors.surface },
        ]}
      >
        <Icon name={TAB_ICONS[name][isActive ? 'active' : 'inactive']} color={color} />
      </View>
      <FittedText variant={isActive ? 'smallStrong' : 'small'} color={color}>
        {label}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingTop: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
  },
});
