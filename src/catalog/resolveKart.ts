import { getEngine, getHomologation } from './engines';
import { getFuel } from './fuels';
import { createJettingParameters, type Kart } from '../domain/kart';
import { type EngineProfile, getFixedParts } from '../domain/profile';

/** Throws when `profile` refers to an engine, homologation or fuel that is not in the catalog. */
export function resolveKart(profile: EngineProfile): Kart {
  const homologation = getHomologation(profile);
  const fuel = getFuel(profile);
  return {
    profile,
    engine: getEngine(profile.engineId),
    homologation,
    fuel,
    parts: getFixedParts(profile, homologation),
    parameters: createJettingParameters(profile, homologation, fuel),
  };
}

export function isProfileInCatalog(profile: EngineProfile): boolean {
  try {
    resolveKart(profile);
    return true;
  } catch {
    return false;
  }
}
