import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useContainer } from './ContainerContext';
import { useRuntimeValue } from './stateHooks';

/** For a screen that shows the jet: counts a reading that the user typed or fetched as their last calculation. */
export function useReadingSeen(): void {
  const { runtime } = useContainer().stores;
  const isFocused = useIsFocused();
  const userReading = useRuntimeValue('userReading');
  useEffect(() => {
    if (isFocused && userReading === 'unseen') runtime.setState({ userReading: 'seen' });
  }, [isFocused, runtime, userReading]);
}
