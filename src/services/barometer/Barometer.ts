export type BarometerReading =
  { kind: 'pressure'; stationPressureHpa: number } | { kind: 'denied' } | { kind: 'unavailable' };

export interface Barometer {
  readPressure: () => Promise<BarometerReading>;
}
