import { setTimeout as waitForDelay } from 'node:timers/promises';

import { createRequestThrottle } from './createRequestThrottle';

jest.mock('node:timers/promises');
jest.useFakeTimers();

it('delays each further group of requests by one window', async () => {
  const waitForRequestSlot = createRequestThrottle(2);

  await Promise.all(Array.from({ length: 5 }, waitForRequestSlot));

  expect(waitForDelay.mock.calls.flat()).toEqual([0, 0, 1100, 1100, 2200]);
});

it('rejects a request that would wait longer than 15 s', async () => {
  await expect(Promise.all(Array.from({ length: 15 }, createRequestThrottle(1)))).rejects.toThrow('queue');
});
