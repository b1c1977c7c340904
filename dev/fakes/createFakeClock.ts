import type { Clock } from '../../src/services/clock/Clock';

export interface FakeClock extends Clock {
  /** Jumps ahead and fires the timers that are due, as when a suspended app resumes. */
  advanceTime: (durationMs: number) => void;
}

/** A clock that moves only through `advanceTime`. */
export function createFakeClock(startMs: number): FakeClock {
  const timers = new Set<{ callback: () => void; dueAtMs: number }>();
  let nowMs = startMs;
  return {
    getNowMs: () => nowMs,
    startTimer(callback, delayMs) {
      const timer = { callback, dueAtMs: nowMs + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueAtMs <= nowMs && timers.delete(timer)) timer.callback();
      }
    },
  };
}
