import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useContainer } from './ContainerContext';
import { useRuntimeValue } from './stateHooks';

/**
 * For a screen that shows the jet of `profileId`. A reading that the user typed or fetched counts as the track
 * day's last calculation only if that is the track day's kart; otherwise that kart still needs its alert.
 */
export function useReadingSeen(profileId: string | undefined): void {
  const { runtime, trackDay } = useContainer().stores;
  const isFocused = useIsFocused();
  const userReading = useRuntimeValue('userReading');
  useEffect(() => {
    if (!isFocused || userReading !== 'unseen') return;
    runtime.setState({ userReading: trackDay.getState().trackDay?.profileId === profileId ? 'seen' : 'none' });
  }, [isFocused, profileId, runtime, trackDay, userReading]);
}
