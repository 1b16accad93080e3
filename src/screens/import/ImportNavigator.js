import { createStackNavigator } from '@react-navigation/stack';
import { useStackOptions } from '../../navigation/useStackOptions.js';
import { ImportDraftProvider } from './ImportDraftContext.js';
import { ImportOptionsScreen } from './ImportOptionsScreen.js';
import { ImportReviewScreen } from './ImportReviewScreen.js';

const Stack = createStackNavigator();

/** The two steps that follow the choice of `file`. */
export function ImportNavigator({ file, chooseFile }) {
  const screenOptions = useStackOptions();
  return (
    <ImportDraftProvider file={file} chooseFile={chooseFile}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="ImportOptions" component={ImportOptionsScreen} />
        <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
      </Stack.Navigator>
    </ImportDraftProvider>
  );
}
