import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootRoutes } from './routes';
import { useContainer } from '../container/ContainerContext';
import { parseAppLink } from '../contracts/appLinks';
import { findProfile, isOnboarded } from '../stores/selectors';

/** Opens the screen of each incoming link and tapped notification, once `navigation` is ready. */
export function useAppLinks(navigation: NavigationContainerRef<RootRoutes> | null): void {
  const { services, stores } = useContainer();

  useEffect(() => {
    if (!navigation) return;
    const openLink = (url: string): void => {
      const link = parseAppLink(url);
      if (link?.screen === 'sharedView') navigation.navigate('SharedView', { locator: link.locator });
      if (link?.screen === 'results' && isOnboarded(stores)) {
        if (link.profileId && findProfile(stores, link.profileId))
          stores.settings.updateState({ activeProfileId: link.profileId });
        navigation.navigate('Tabs', { screen: 'Results' }, { pop: true });
      }
    };
    const unsubscribers = [services.links.subscribe(openLink), services.notifications.subscribeToTaps(openLink)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, services, stores]);
}
