import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Share } from 'react-native';

import { createDeviceFeedback } from './createDeviceFeedback';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-mail-composer');
jest.mock('expo-store-review', () => ({ storeUrl: () => 'https://example.com/app/id1?l=en' }));

const REPORT = { recipient: 'support@example.com', subject: 'Subject', body: 'Body' };

it.each([
  ['sent', true],
  ['cancelled', false],
])('reports a mail that was %s as %s', async (status, expectedResult) => {
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockResolvedValue({ status });

  expect(await createDeviceFeedback().sendReport(REPORT)).toBe(expectedResult);
});

it('uses the share sheet when there is no mail account', async () => {
  isAvailableAsync.mockResolvedValue(false);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await createDeviceFeedback().sendReport(REPORT);

  expect(Share.share).toHaveBeenCalledWith({ message: 'To: support@example.com\n\nBody' }, { subject: 'Subject' });
});

it('opens the write-review page', async () => {
  await createDeviceFeedback().openReviewPage();

  expect(openURL).toHaveBeenCalledWith('https://example.com/app/id1?l=en&action=write-review');
});
