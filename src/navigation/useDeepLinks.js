import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { useSelectionActions } from '../contexts/SelectionContext.js';
import { getMonth } from '../domain/dates.js';
import { parseDeepLink } from '../domain/widget/deepLinks.js';
import { useLinkListener } from '../hooks/useLinkListener.js';

/** Opens the link that launched the app, and each one that arrives while it runs. */
export function useDeepLinks(navigationRef) {
  const { showMonth, selectDate, selectWorkplace } = useSelectionActions();

  function openLink(url) {
    const link = parseDeepLink(url);
    if (!link) return;
    const tabsRoute = navigationRef.current?.getRootState()?.routes[0];
    // On first launch the stack has only the welcome screen.
    if (tabsRoute?.name !== 'Tabs') return;

    const { date } = link;
    const routes = [{ ...tabsRoute, params: { screen: 'Calendar' } }];
    if (date) {
      showMonth(getMonth(date));
      selectDate(date);
      selectWorkplace(null);
      routes.push({ name: 'DaySheet', params: { date } });
    }
    // A single action, so that an edited form's discard guard can defer or drop all of it.
    navigationRef.resetRoot({ index: routes.length - 1, routes });
  }

  const openInitialLink = useEffectEvent(openLink);
  useLinkListener(openLink);

  useEffect(() => {
    Linking.getInitialURL().then((url) => openInitialLink(url));
  }, []);
}
