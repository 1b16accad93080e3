import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

/** Calls `onLink(url)` for each link, such as a widget tap, that arrives while the app runs. */
export function useLinkListener(onLink) {
  const handleLink = useEffectEvent(onLink);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, []);
}
