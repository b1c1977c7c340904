import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useContainer } from '../../container/ContainerContext';

/** Keeps the screen awake at maximum brightness while this screen is focused and the app is active. */
export function useFullBrightness(): void {
  const { display, lifecycle } = useContainer().services;
  useFocusEffect(
    useCallback(() => {
      void display.setFullBrightness(true);
      // Restores at 'inactive', because 'background' can be too late for iOS to apply it.
      const unsubscribe = lifecycle.subscribe((state) => void display.setFullBrightness(state === 'active'));
      return () => {
        unsubscribe();
        void display.setFullBrightness(false);
      };
    }, [display, lifecycle]),
  );
}
