import { useEffect } from 'react';

import { findTrack } from '../../catalog/tracks';
import { useContainer } from '../../container/ContainerContext';
import { useRuntimeValue } from '../../container/stateHooks';
import { formatQuantity } from '../../domain/units';
import { useShowDialog } from '../../ui/Dialog';
import { declineTrack } from '../../workflows/weather/locateDevice';

/** Asks the user to confirm a detected track, on whichever screen started the fetch. */
export function useTrackSuggestionDialog(): void {
  const container = useContainer();
  const showDialog = useShowDialog();
  const track = findTrack(useRuntimeValue('suggestedTrackId'));

  useEffect(() => {
    if (!track) return;
    const altitude = formatQuantity(track.altitudeM, container.stores.settings.getState().altUnit);
    showDialog({
      title: 'Is this the track?',
      message: `${track.name}, ${track.town}. It is a ${track.trackType} track at ${altitude}.`,
      actions: [
        { label: 'Yes, use this track', variant: 'primary', onPress: () => container.chooseTrack(track) },
        { label: 'No', variant: 'secondary', onPress: () => declineTrack(container, track.id) },
      ],
    });
  }, [container, showDialog, track]);
}
