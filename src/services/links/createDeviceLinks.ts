import { addEventListener, getLinkingURL, openSettings, openURL } from 'expo-linking';

import type { Links } from './Links';

export function createDeviceLinks(): Links {
  let isLaunchUrlReported = false;
  return {
    subscribe(listener) {
      const launchUrl = isLaunchUrlReported ? null : getLinkingURL();
      isLaunchUrlReported = true;
      if (launchUrl) listener(launchUrl);

      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    async openUrl(url) {
      await openURL(url);
    },
    openSystemSettings: () => openSettings(),
  };
}
