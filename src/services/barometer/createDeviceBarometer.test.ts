import { Barometer, Pedometer } from 'expo-sensors';

import { createDeviceBarometer } from './createDeviceBarometer';

jest.mock('expo-sensors', () => ({
  Barometer: { isAvailableAsync: async () => true, addListener: jest.fn(), removeAllListeners: jest.fn() },
  Pedometer: { requestPermissionsAsync: jest.fn() },
}));
jest.useFakeTimers();

async function readPressure(samplesHpa, status = 'granted') {
  Barometer.removeAllListeners.mockClear();
  Pedometer.requestPermissionsAsync.mockResolvedValue({ status });
  Barometer.addListener.mockImplementation((listener) => samplesHpa.forEach((pressure) => listener({ pressure })));
  const reading = createDeviceBarometer().readPressure();
  await jest.advanceTimersByTimeAsync(10_000);
  return reading;
}

it('returns the median of three samples', async () => {
  expect(await readPressure([1003, 950, 1002])).toEqual({ kind: 'pressure', stationPressureHpa: 1002 });
});

it('reports a denied Motion permission', async () => {
  expect(await readPressure([], 'denied')).toEqual({ kind: 'denied' });
});

it('stops the sensor and reports it as unavailable after the timeout', async () => {
  expect(await readPressure([])).toEqual({ kind: 'unavailable' });
  expect(Barometer.removeAllListeners).toHaveBeenCalledTimes(1);
});
