import { openURL } from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import { storeUrl } from 'expo-store-review';
import { Share } from 'react-native';

import type { Feedback } from './Feedback';

export function createDeviceFeedback(): Feedback {
  return {
    async sendReport({ recipient, subject, body }) {
      if (await MailComposer.isAvailableAsync()) {
        const { status } = await MailComposer.composeAsync({ recipients: [recipient], subject, body });
        return status !== MailComposer.MailComposerStatus.CANCELLED;
      }
      const { action } = await Share.share({ message: `To: ${recipient}\n\n${body}` }, { subject });
      return action === Share.sharedAction;
    },

    // `requestReview` does not suit a button: iOS shows its prompt at most three times a year.
    async openReviewPage() {
      const appStoreUrl = storeUrl();
      if (appStoreUrl === null) throw new Error('ios.appStoreUrl is not set; define PITJET_APP_STORE_URL');
      const url = new URL(appStoreUrl);
      url.searchParams.set('action', 'write-review');
      await openURL(url.toString());
    },
  };
}
