import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import { createDeviceLocation } from './createDeviceLocation';

jest.mock('expo-location');
jest.useFakeTimers();

const COORDINATES = { latitude: 45.42512, longitude: 10.50591, accuracy: 40, altitude: 131.6, altitudeAccuracy: 12 };

it('returns the unrounded position', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: COORDINATES });

  expect(await createDeviceLocation().getPosition()).toEqual({
    lat: 45.42512,
    lon: 10.50591,
    accuracyM: 40,
    altitudeM: 132,
  });
});

it.each([-1, 0, 400])('returns no altitude for a vertical accuracy of %d', async (altitudeAccuracy) => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { ...COORDINATES, altitudeAccuracy } });

  expect((await createDeviceLocation().getPosition()).altitudeM).toBeNull();
});

it('uses the last known position after 10 s without a fix', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  getLastKnownPositionAsync.mockResolvedValue({ coords: COORDINATES });

  const position = createDeviceLocation().getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await position).lat).toBe(45.42512);
});

it('returns null when Core Location fails', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('kCLErrorDenied'));
  getLastKnownPositionAsync.mockRejectedValue(new Error('kCLErrorDenied'));

  expect(await createDeviceLocation().getPosition()).toBeNull();
});
