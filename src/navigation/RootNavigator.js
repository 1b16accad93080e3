import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo, useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useLoadStatus, useSchedule, useSettings } from '../contexts/DataContext.js';
import { DaySheetScreen } from '../screens/daySheet/DaySheetScreen.js';
import { STACK_SCREENS } from './stackScreens.js';
import { TabNavigator } from './TabNavigator.js';
import { useDeepLinks } from './useDeepLinks.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createStackNavigator();

// The sheet animates itself.
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
};

export function RootNavigator() {
  const { onboarded } = useSettings();
  const { workplaces, shifts } = useSchedule();
  const { corruptionReports } = useLoadStatus();
  // Corrupt settings reset `onboarded`, so any other sign of earlier use also skips the welcome.
  const isFirstLaunch =
    !onboarded && workplaces.length + shifts.length + corruptionReports.length === 0;
  return <RootStack isFirstLaunch={isFirstLaunch} />;
}

const RootStack = memo(function RootStack({ isFirstLaunch }) {
  const theme = useNavigationTheme();
  const screenOptions = useStackOptions();
  const navigationRef = useNavigationContainerRef();
  useDeepLinks(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator screenOptions={screenOptions}>
        {isFirstLaunch ? (
          <Stack.Screen
            name="Welcome"
            getComponent={() => require('../screens/welcome/WelcomeScreen.js').WelcomeScreen}
          />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="DaySheet" component={DaySheetScreen} options={SHEET_OPTIONS} />
            {Object.entries(STACK_SCREENS).map(([name, getComponent]) => (
              <Stack.Screen key={name} name={name} getComponent={getComponent} />
            ))}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});

function useNavigationTheme() {
  const { colors, dark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    }),
    [colors, dark],
  );
}
