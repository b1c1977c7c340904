import { array, assert, constantFrom, property, record } from 'fast-check';

import { StationIndex } from './StationIndex';
import { createHundredthsArbitrary } from '../../../dev/testing/arbitraries';
import { calculateDistanceKm } from '../../../src/domain/position';

const offsetArbitrary = record({ lat: createHundredthsArbitrary(-1, 1), lon: createHundredthsArbitrary(-1, 1) });
const centreArbitrary = constantFrom(
  { lat: 45, lon: 10 },
  { lat: 0, lon: 0 },
  { lat: -17, lon: 180 },
  { lat: 88, lon: 0 },
);

it('finds the same distance as a linear search, also across the antimeridian', () => {
  assert(
    property(centreArbitrary, offsetArbitrary, array(offsetArbitrary), (centre, queryOffset, stationOffsets) => {
      const applyOffset = ({ lat, lon }) => ({ lat: centre.lat + lat, lon: ((centre.lon + lon + 180) % 360) - 180 });
      const query = applyOffset(queryOffset);
      const stations = stationOffsets.map((offset, stationId) => ({
        ...applyOffset(offset),
        stationId,
        observedAtMs: 0,
        elevationM: 0,
      }));
      const index = new StationIndex();
      index.addObservations(stations, 0);

      const expectedKm = Math.min(
        ...stations.map((station) => calculateDistanceKm(query, station)).filter((distanceKm) => distanceKm <= 50),
      );
      expect(index.findNearest(query, 0)?.distanceKm ?? Infinity).toBe(expectedKm);
    }),
    { seed: 27, numRuns: 300 },
  );
});
