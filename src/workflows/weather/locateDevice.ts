import { isSameDay } from 'date-fns/isSameDay';

import { findTrack, TRACKS } from '../../catalog/tracks';
import type { DevicePosition } from '../../domain/position';
import { isDeviceNear, isTrackChoiceRecent } from '../../domain/site';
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

/** Does for typed conditions what a fetch does: drops an old track that the device has left and, offline, detects one. */
export async function reviewChosenTrack(context: WorkflowContext): Promise<void> {
  const { weather, runtime } = context.stores;
  const position = await locateDevice(context);
  if (!position) return;

  const { chosenTrack } = weather.getState();
  const oldTrack = isTrackChoiceRecent(chosenTrack, context.services.clock.getNowMs())
    ? null
    : findTrack(chosenTrack?.trackId);
  if (oldTrack && !isDeviceNear(position, oldTrack)) weather.updateState({ chosenTrack: null });
  if (!runtime.getState().isConnected) suggestTrack(context, position);
}

export function declineTrack(context: WorkflowContext, trackId: string): void {
  const decision = { trackId, decidedAt: toIsoTime(context.services.clock.getNowMs()) };
  context.stores.weather.updateState({ declinedTracks: [...listTracksDeclinedToday(context), decision] });
  context.stores.runtime.setState({ suggestedTrackId: null });
}
