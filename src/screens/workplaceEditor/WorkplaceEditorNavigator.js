import { createStackNavigator } from '@react-navigation/stack';
import { useStackOptions } from '../../navigation/useStackOptions.js';
import { EarlierTermsScreen } from './history/EarlierTermsScreen.js';
import { EffectiveDateScreen } from './history/EffectiveDateScreen.js';
import { PayHistoryScreen } from './history/PayHistoryScreen.js';
import { PayPeriodScreen } from './PayPeriodScreen.js';
import { ShiftColorsScreen } from './ShiftColorsScreen.js';
import { DifferentialScreen } from './terms/DifferentialScreen.js';
import { DifferentialsScreen } from './terms/DifferentialsScreen.js';
import { HolidaysScreen } from './terms/HolidaysScreen.js';
import { NightDifferentialScreen } from './terms/NightDifferentialScreen.js';
import { OvertimeScreen } from './terms/OvertimeScreen.js';
import { PremiumsScreen } from './terms/PremiumsScreen.js';
import { StipendScreen } from './terms/StipendScreen.js';
import { WorkplaceDraftProvider } from './WorkplaceDraftContext.js';
import { WorkplaceFormScreen } from './WorkplaceFormScreen.js';

const Stack = createStackNavigator();

/** The screens under terms/ take `route.params.termsIndex`; see `useDraftTerms`. */
const SCREENS = {
  WorkplaceForm: WorkplaceFormScreen,
  PayPeriod: PayPeriodScreen,
  ShiftColors: ShiftColorsScreen,
  NightDifferential: NightDifferentialScreen,
  Overtime: OvertimeScreen,
  Differentials: DifferentialsScreen,
  Differential: DifferentialScreen,
  Premiums: PremiumsScreen,
  Holidays: HolidaysScreen,
  Stipend: StipendScreen,
  PayHistory: PayHistoryScreen,
  EarlierTerms: EarlierTermsScreen,
  EffectiveDate: EffectiveDateScreen,
};

/** Edits the workplace `route.params.workplaceId`, or a new one. */
export function WorkplaceEditorNavigator({ route }) {
  const screenOptions = useStackOptions();
  return (
    <WorkplaceDraftProvider workplaceId={route.params?.workplaceId}>
      <Stack.Navigator screenOptions={screenOptions}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </WorkplaceDraftProvider>
  );
}
