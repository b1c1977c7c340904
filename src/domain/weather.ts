import type { AirReading } from './air';
import type { Conditions } from './conditions';
import { formatDistance, type Position } from './position';
import type { IsoTime } from './time';
import type { AltitudeUnit } from './units';

export interface ForecastHour {
  time: IsoTime;
  tempC: number;
  rhPct: number;
  /** Sea-level pressure. */
  pressureHpa: number;
}

export interface WeatherStation {
  id: string;
  distanceKm: number;
}

/** Where a fetched reading comes from. `station` is null when the reading is the forecast's current hour. */
export interface WeatherOrigin {
  /** The provider's name, for display. */
  source: string;
  station: WeatherStation | null;
}

export interface WeatherQuery extends Position {
  altitudeM?: number;
}

/** The response of `GET /weather`. The values are for `altitudeM`, and `fetchedAt` is the observation time. */
export interface WeatherReport extends AirReading, WeatherOrigin {
  fetchedAt: IsoTime;
  hourly: ForecastHour[];
}

export interface TrackDecision {
  trackId: string;
  decidedAt: IsoTime;
}

/** The weather and the site, shared by all profiles. */
export interface WeatherState {
  conditions: Conditions | null;
  /** Null for a manual reading, and for one that was fetched at another site. */
  origin: WeatherOrigin | null;
  /** True when `conditions.altitudeM` is the station's or the forecast model's, because the device had none. */
  isAltitudeEstimated: boolean;
  /** The forecast for the site of `conditions`, in ascending order of time. */
  hourly: ForecastHour[];
  /** Differs from `conditions.trackId` until there is a reading for the chosen track. */
  chosenTrack: TrackDecision | null;
  declinedTracks: TrackDecision[];
}

/** Formats where `conditions` come from: "Station LIPO · 14 km", the provider's name, or "Entered by hand". */
export function describeWeatherOrigin(
  conditions: Conditions,
  origin: WeatherOrigin | null,
  altUnit: AltitudeUnit,
): string {
  if (conditions.source === 'manual') return 'Entered by hand';
  if (!origin) return 'Fetched elsewhere';
  return origin.station
    ? `Station ${origin.station.id} · ${formatDistance(origin.station.distanceKm, altUnit)}`
    : origin.source;
}
