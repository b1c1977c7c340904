import { useEffect, useState } from 'react';

import { useContainer } from './ContainerContext';

const TICK_INTERVAL_MS = 10_000;

/** The current time, updated every 10 s and whenever the app changes its lifecycle state. */
export function useNowMs(): number {
  const { clock, lifecycle } = useContainer().services;
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    let cancelTimer = clock.startTimer(updateTime, TICK_INTERVAL_MS);
    function updateTime(): void {
      setNowMs(clock.getNowMs());
      cancelTimer();
      cancelTimer = clock.startTimer(updateTime, TICK_INTERVAL_MS);
    }
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return nowMs;
}
