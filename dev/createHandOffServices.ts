import { Linking } from 'react-native';

import type { FakeServices } from './fakes/createFakeServices';
import type { Services } from '../src/services/Services';
import { showToast } from '../src/ui/Toast';

/** The services that leave the app on a phone. Where the dev app cannot, a toast says what would open. */
export function createHandOffServices(fakes: FakeServices): Pick<Services, 'feedback' | 'links'> {
  return {
    feedback: {
      async sendReport({ recipient }) {
        showToast(`Dev: the phone opens an email to ${recipient}`);
        return true;
      },
      openReviewPage: async () => showToast('Dev: the phone opens the App Store'),
    },
    links: {
      subscribe: (listener) => fakes.links.subscribe(listener),
      openUrl: (url) => Linking.openURL(url),
      openSystemSettings: async () => showToast('Dev: the phone opens Settings'),
    },
  };
}
