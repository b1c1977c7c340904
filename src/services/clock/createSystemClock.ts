import type { Clock } from './Clock';

export function createSystemClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
