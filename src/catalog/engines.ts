import engineData from './engines.json';
import type { Engine, Homologation } from '../domain/engine';

// TypeScript widens the literals of a JSON module. `catalog.test.ts` checks the narrower type.
export const ENGINES = engineData as Engine[];

export function getEngine(engineId: string): Engine {
  const engine = ENGINES.find(({ id }) => id === engineId);
  if (!engine) throw new Error(`Unknown engineId "${engineId}"`);
  return engine;
}

export function getHomologation({
  engineId,
  homologationId,
}: {
  engineId: string;
  homologationId: string;
}): Homologation {
  const homologation = getEngine(engineId).homologations.find(({ id }) => id === homologationId);
  if (!homologation) throw new Error(`Unknown homologationId "${homologationId}" for engineId "${engineId}"`);
  return homologation;
}
