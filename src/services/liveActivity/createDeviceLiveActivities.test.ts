import { createLiveActivity } from 'expo-widgets';

import { createDeviceLiveActivities } from './createDeviceLiveActivities';
import { EMPTY_GLANCE_PAYLOAD } from '../../contracts/glancePayload';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const PAYLOAD = { ...EMPTY_GLANCE_PAYLOAD, staleAtMs: 5000 };

it('returns null when Live Activities are switched off', () => {
  createLiveActivity.mockReturnValue({
    start() {
      throw new Error('Live Activities are not enabled');
    },
  });

  expect(createDeviceLiveActivities().startActivity(PAYLOAD)).toBeNull();
});

it('passes the stale date with every update, which would otherwise clear it', async () => {
  const update = jest.fn();
  createLiveActivity.mockReturnValue({ getInstances: () => [{ getId: () => 'a', update }] });

  await createDeviceLiveActivities().updateActivity('a', PAYLOAD);

  expect(update).toHaveBeenCalledWith(PAYLOAD, new Date(5000));
});
