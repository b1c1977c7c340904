import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDeviceDisplay } from './createDeviceDisplay';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');
jest.mock('expo-splash-screen');

let brightness;
beforeEach(() => {
  brightness = 0.4;
  getBrightnessAsync.mockImplementation(async () => brightness);
  setBrightnessAsync.mockImplementation(async (value) => (brightness = value));
});

it.each([
  [[true], 1],
  [[false], 0.4],
  [[true, false], 0.4],
  [[true, true, false], 0.4],
  [[true, false, true], 1],
])('ends the concurrent calls %j at brightness %d', async (calls, expectedBrightness) => {
  await Promise.all(calls.map(createDeviceDisplay().setFullBrightness));

  expect(brightness).toBe(expectedBrightness);
});

it('releases the keep-awake tag that it activated', async () => {
  await Promise.all([true, false].map(createDeviceDisplay().setFullBrightness));

  expect([activateKeepAwakeAsync.mock.lastCall, deactivateKeepAwake.mock.lastCall]).toEqual([
    ['track-mode'],
    ['track-mode'],
  ]);
});
