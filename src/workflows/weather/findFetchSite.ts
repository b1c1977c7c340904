import { findTrack } from '../../catalog/tracks';
import { type Conditions, isReadingStale } from '../../domain/conditions';
import { roundPosition } from '../../domain/position';
import { getReadingSite, getTrackSite, isTrackChoiceRecent, resolveSite, type Site } from '../../domain/site';
import { getActiveTrackDay } from '../../domain/trackDay';
import type { WorkflowContext } from '../WorkflowContext';
import { locateDevice, suggestTrack } from './locateDevice';

/** 'background' has no access to the device position. Only 'user' may show a prompt. */
export type RefreshTrigger = 'user' | 'foreground' | 'background';

/** Returns the manual reading that `trigger` must not replace: one under 3 h old or in use by a track day. */
export function getProtectedReading({ services, stores }: WorkflowContext, trigger: RefreshTrigger): Conditions | null {
  const { conditions } = stores.weather.getState();
  if (trigger === 'user' || conditions?.source !== 'manual') return null;
  const nowMs = services.clock.getNowMs();
  return !isReadingStale(conditions, nowMs) || getActiveTrackDay(stores.trackDay.getState().trackDay, nowMs)
    ? conditions
    : null;
}

async function findSiteOfReading(context: WorkflowContext, reading: Conditions): Promise<Site | null> {
  const readingSite = getReadingSite(reading);
  if (readingSite) return readingSite;
  const device = await locateDevice(context);
  return device && { ...roundPosition(device), altitudeM: reading.altitudeM, trackId: null };
}

export async function findFetchSite(context: WorkflowContext, trigger: RefreshTrigger): Promise<Site | null> {
  const { services, stores } = context;
  const { conditions, chosenTrack, isAltitudeEstimated } = stores.weather.getState();
  if (trigger === 'background') {
    const site = conditions && getReadingSite(conditions);
    return site && isAltitudeEstimated ? { ...site, altitudeM: undefined } : site;
  }

  const protectedReading = getProtectedReading(context, trigger);
  if (protectedReading) return findSiteOfReading(context, protectedReading);

  const track = findTrack(chosenTrack?.trackId);
  if (track && isTrackChoiceRecent(chosenTrack, services.clock.getNowMs())) return getTrackSite(track, conditions);

  if (trigger === 'user') await services.location.requestPermission();
  const device = await locateDevice(context);
  if (trigger === 'user' && device) suggestTrack(context, device);
  return resolveSite(device, track, isAltitudeEstimated ? null : conditions);
}
