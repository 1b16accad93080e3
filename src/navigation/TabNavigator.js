import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../screens/calendar/CalendarScreen.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

// A frozen tab does not render for a save that is made on another one.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen
        name="Rotations"
        getComponent={() => require('../screens/rotations/RotationsScreen.js').RotationsScreen}
      />
      <Tabs.Screen
        name="Earnings"
        getComponent={() => require('../screens/earnings/EarningsScreen.js').EarningsScreen}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => require('../screens/settings/SettingsScreen.js').SettingsScreen}
      />
    </Tabs.Navigator>
  );
}
