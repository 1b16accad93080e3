import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a `goBack` that does nothing once the screen is closing, so a double tap pops one. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
