import { useNavigation } from '@react-navigation/native';
import { useSchedule } from '../contexts/DataContext.js';
import { listActiveWorkplaces } from '../domain/workplaces/workplaceQueries.js';

/**
 * Returns `openEditor(name, params)` for a route that needs a workplace. When there is none, the
 * workplace form opens first and continues to the route.
 */
export function useEditorNavigation() {
  const navigation = useNavigation();
  const hasWorkplace = listActiveWorkplaces(useSchedule()).length > 0;

  return function openEditor(name, params) {
    if (hasWorkplace) navigation.navigate(name, params);
    else navigation.navigate('FirstWorkplace', { nextRoute: { name, params } });
  };
}
