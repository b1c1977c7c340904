import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useContainer } from './ContainerContext';

const TICK_INTERVAL_MS = 10_000;

/** The current time. While the screen is focused, it updates every 10 s and with every lifecycle change. */
export function useNowMs(): number {
  const { clock, lifecycle } = useContainer().services;
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useFocusEffect(
    useCallback(() => {
      let cancelTimer: (() => void) | undefined;
      function updateTime(): void {
        setNowMs(clock.getNowMs());
        cancelTimer?.();
        cancelTimer = clock.startTimer(updateTime, TICK_INTERVAL_MS);
      }
      updateTime();
      const unsubscribe = lifecycle.subscribe(updateTime);
      return () => {
        cancelTimer?.();
        unsubscribe();
      };
    }, [clock, lifecycle]),
  );

  return nowMs;
}
