import { isObservationCurrent, type Observation } from './metarParser';
import { calculateDistanceKm } from '../../../src/domain/position';
import type { WeatherQuery } from '../../../src/domain/weather';

const MAX_DISTANCE_KM = 50;
const MAX_ALTITUDE_DIFFERENCE_M = 300;
/** 0.5° of latitude is 55 km, so a band and its two neighbours contain every station within `MAX_DISTANCE_KM`. */
const BAND_HEIGHT_DEGREES = 0.5;

export interface NearestObservation {
  observation: Observation;
  distanceKm: number;
}

function getBandIndex(lat: number): number {
  return Math.floor(lat / BAND_HEIGHT_DEGREES);
}

/** An upper bound, in degrees, that rules out most stations of a band without trigonometry. */
function getMaxLongitudeDifference(lat: number): number {
  const polewardLatitude = Math.min(90, Math.abs(lat) + BAND_HEIGHT_DEGREES);
  return BAND_HEIGHT_DEGREES / Math.cos((polewardLatitude * Math.PI) / 180);
}

/** The latest observation of each station, grouped into latitude bands. */
export class StationIndex {
  private observationsByBand = new Map<number, Observation[]>();

  /** A station that is absent from `observations` keeps its report until it expires: a change of station moves the jet. */
  addObservations(observations: readonly Observation[], nowMs: number): void {
    const currentObservations = [...[...this.observationsByBand.values()].flat(), ...observations]
      .filter((observation) => isObservationCurrent(observation, nowMs))
      .sort((first, second) => first.observedAtMs - second.observedAtMs);
    const latestByStation = new Map(currentObservations.map((observation) => [observation.stationId, observation]));

    this.observationsByBand = new Map();
    for (const observation of latestByStation.values()) {
      const bandIndex = getBandIndex(observation.lat);
      const band = this.observationsByBand.get(bandIndex) ?? [];
      band.push(observation);
      this.observationsByBand.set(bandIndex, band);
    }
  }

  findNearest(query: WeatherQuery, nowMs: number): NearestObservation | null {
    let nearest: NearestObservation | null = null;
    const maxLongitudeDifference = getMaxLongitudeDifference(query.lat);
    for (const bandOffset of [-1, 0, 1]) {
      for (const observation of this.observationsByBand.get(getBandIndex(query.lat) + bandOffset) ?? []) {
        const longitudeDifference = 180 - Math.abs(180 - Math.abs(query.lon - observation.lon));
        if (longitudeDifference > maxLongitudeDifference) continue;
        const altitudeDifferenceM = Math.abs((query.altitudeM ?? observation.elevationM) - observation.elevationM);
        if (altitudeDifferenceM > MAX_ALTITUDE_DIFFERENCE_M) continue;

        const distanceKm = calculateDistanceKm(query, observation);
        if (distanceKm <= (nearest?.distanceKm ?? MAX_DISTANCE_KM) && isObservationCurrent(observation, nowMs)) {
          nearest = { observation, distanceKm };
        }
      }
    }
    return nearest;
  }
}
