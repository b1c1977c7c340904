import type { AirReading } from './air';
import type { Conditions } from './conditions';
import type { Position } from './position';
import type { IsoTime } from './time';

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
  /** Null for a manual reading. */
  origin: WeatherOrigin | null;
  /** The forecast for the site of `conditions`, in ascending order of time. */
  hourly: ForecastHour[];
  /** Differs from `conditions.trackId` until there is a reading for the chosen track. */
  chosenTrack: TrackDecision | null;
  declinedTracks: TrackDecision[];
}
