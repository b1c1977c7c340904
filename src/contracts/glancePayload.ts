import { formatResultsAppUrl } from './appLinks';
import type { Calculation } from '../domain/calculation';
import { STALE_AFTER_MS } from '../domain/conditions';
import { formatSettingChange, type JetChange } from '../domain/forecast';
import { formatClockTime } from '../domain/time';

/**
 * What the Live Activity, the widgets and the watch show. `GlancePayload.swift` declares the same fields.
 * No field is nullable, because UserDefaults raises an exception on a null.
 */
export interface GlancePayload {
  version: number;
  kartName: string;
  /** Empty when there is no calculation. */
  mainJet: string;
  clip: string;
  trackName: string;
  /** "Next: 139 at 12:00", or empty. */
  nextChange: string;
  /** True when `mainJet` and `clip` are for a forecast hour instead of the reading. */
  isForecast: boolean;
  fetchedAtMs: number;
  staleAtMs: number;
  /** The label to show from `staleAtMs`. */
  staleLabel: string;
  /** The link that a tap opens. */
  url: string;
}

export interface GlanceTimelineEntry {
  timeMs: number;
  payload: GlancePayload;
}

export interface GlanceInput {
  calculation: Calculation;
  trackName: string;
  /** The changes from the current hour on, in ascending order of time. */
  changes: readonly JetChange[];
}

export const EMPTY_GLANCE_PAYLOAD: GlancePayload = {
  version: 1,
  kartName: '',
  mainJet: '',
  clip: '',
  trackName: '',
  nextChange: '',
  isForecast: false,
  fetchedAtMs: 0,
  staleAtMs: 0,
  staleLabel: 'Old weather',
  url: formatResultsAppUrl(null),
};

/** Returns the payload to show at `timeMs`: the last of `changes` that has begun, or else the reading. */
export function createGlancePayload({ calculation, trackName, changes }: GlanceInput, timeMs: number): GlancePayload {
  const currentChange = changes.findLast((change) => change.timeMs <= timeMs);
  const nextChange = changes.find((change) => change.timeMs > timeMs);
  const setting = currentChange ?? calculation.result;
  const fetchedAtMs = Date.parse(calculation.conditions.fetchedAt);
  return {
    ...EMPTY_GLANCE_PAYLOAD,
    kartName: calculation.kart.profile.name,
    mainJet: String(setting.mainJet),
    clip: String(setting.clip),
    trackName,
    nextChange: nextChange
      ? `Next: ${formatSettingChange(nextChange, setting)} at ${formatClockTime(nextChange.timeMs)}`
      : '',
    isForecast: currentChange !== undefined,
    fetchedAtMs,
    staleAtMs: fetchedAtMs + STALE_AFTER_MS,
    url: formatResultsAppUrl(calculation.kart.profile.id),
  };
}

/** Makes `payload` stale at `endsAtMs` at the latest, since the app may not run then to end the Live Activity. */
export function limitToTrackDay(payload: GlancePayload, endsAtMs: number): GlancePayload {
  return endsAtMs < payload.staleAtMs ? { ...payload, staleAtMs: endsAtMs, staleLabel: 'Track day ended' } : payload;
}

/** One entry for `nowMs`, one for each coming change, and one for the moment that the reading turns stale. */
export function createGlanceTimeline(input: GlanceInput, nowMs: number): GlanceTimelineEntry[] {
  const { staleAtMs } = createGlancePayload(input, nowMs);
  const timesMs = new Set(
    [nowMs, staleAtMs, ...input.changes.map(({ timeMs }) => timeMs)].filter((timeMs) => timeMs >= nowMs),
  );
  return [...timesMs]
    .sort((first, second) => first - second)
    .map((timeMs) => ({ timeMs, payload: createGlancePayload(input, timeMs) }));
}
