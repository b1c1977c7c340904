import { isSameDay } from 'date-fns/isSameDay';

import { TRACKS } from '../../catalog/tracks';
import type { DevicePosition } from '../../domain/position';
import { toIsoTime } from '../../domain/time';
import { detectTrack } from '../../domain/track';
import type { TrackDecision } from '../../domain/weather';
import type { WorkflowContext } from '../WorkflowContext';

/** Reads the position if permission is granted. Never prompts, and needs no network. */
export async function locateDevice({ services, stores }: WorkflowContext): Promise<DevicePosition | null> {
  const devicePosition = (await services.location.hasPermission()) ? await services.location.getPosition() : null;
  stores.runtime.setState({ devicePosition });
  return devicePosition;
}

function listTracksDeclinedToday({ services, stores }: WorkflowContext): TrackDecision[] {
  return stores.weather
    .getState()
    .declinedTracks.filter(({ decidedAt }) => isSameDay(decidedAt, services.clock.getNowMs()));
}

/** Offers the track at `position` for confirmation, unless it is already chosen or was declined today. */
export function suggestTrack(context: WorkflowContext, position: DevicePosition): void {
  const track = detectTrack(TRACKS, position);
  const decisions = [context.stores.weather.getState().chosenTrack, ...listTracksDeclinedToday(context)];
  if (track && !decisions.some((decision) => decision?.trackId === track.id)) {
    context.stores.runtime.setState({ suggestedTrackId: track.id });
  }
}

export function declineTrack(context: WorkflowContext, trackId: string): void {
  const decision = { trackId, decidedAt: toIsoTime(context.services.clock.getNowMs()) };
  context.stores.weather.updateState({ declinedTracks: [...listTracksDeclinedToday(context), decision] });
  context.stores.runtime.setState({ suggestedTrackId: null });
}
