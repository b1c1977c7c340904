import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a seeded generator of uniform numbers from `min` to `max`. */
export function createRandom(seed: number): (min: number, max: number) => number {
  const generator = mersenne(seed);
  return (min, max) => min + uniformFloat64(generator) * (max - min);
}
