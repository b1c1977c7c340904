import { setTimeout as waitForDelay } from 'node:timers/promises';

/** Longer than a second, so that network jitter cannot push two windows into one second at the provider. */
const WINDOW_MS = 1100;
const MAX_QUEUE_DELAY_MS = 15_000;

/** Returns a function that resolves when another request may start, and rejects when the queue is too long. */
export function createRequestThrottle(requestsPerSecond: number): () => Promise<void> {
  const startTimesMs = new Array<number>(requestsPerSecond).fill(-Infinity);
  return async () => {
    const nowMs = performance.now();
    const delayMs = Math.max(0, (startTimesMs[0] ?? 0) + WINDOW_MS - nowMs);
    if (delayMs > MAX_QUEUE_DELAY_MS) throw new Error(`the request queue is longer than ${MAX_QUEUE_DELAY_MS} ms`);
    startTimesMs.shift();
    startTimesMs.push(nowMs + delayMs);
    await waitForDelay(delayMs);
  };
}
