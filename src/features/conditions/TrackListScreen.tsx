import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { TRACKS } from '../../catalog/tracks';
import { useContainer } from '../../container/ContainerContext';
import { useRuntimeValue, useSettings, useWeather } from '../../container/stateHooks';
import type { Track } from '../../domain/track';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { TrackPicker } from '../../ui/TrackPicker';
import { locateDevice } from '../../workflows/weather/locateDevice';

export function TrackListScreen(): ReactNode {
  const navigation = useNavigation();
  const container = useContainer();
  const { altUnit } = useSettings();
  const { chosenTrack } = useWeather();
  const position = useRuntimeValue('devicePosition');

  useEffect(() => void locateDevice(container), [container]);

  function selectTrack(track: Track | null): void {
    container.chooseTrack(track);
    navigation.goBack();
  }

  return (
    <ScreenLayout hasOwnScrolling header={<BackHeader title="Tracks" />}>
      <TrackPicker
        tracks={TRACKS}
        selectedTrackId={chosenTrack?.trackId ?? null}
        position={position}
        altUnit={altUnit}
        onSelect={selectTrack}
      />
    </ScreenLayout>
  );
}
