import { type Engine, type FixedParts, formatEngineName, type Homologation } from './engine';
import type { Fuel } from './fuel';
import type { JettingParameters } from './jetting';
import type { EngineProfile, ProfileDraft } from './profile';

/** A profile with its catalog entries resolved. */
export interface Kart {
  profile: EngineProfile;
  engine: Engine;
  homologation: Homologation;
  fuel: Fuel;
  parts: FixedParts;
  parameters: JettingParameters;
}

/** A personal baseline replaces the base jet, base clip and reference density of `homologation`. */
export function createJettingParameters(
  profile: ProfileDraft,
  homologation: Homologation,
  fuel: Fuel,
): JettingParameters {
  const { baseline } = profile;
  return {
    baseMainJet: baseline ? baseline.mainJet / baseline.fuelJetFactor : homologation.baseMainJet,
    baseClip: baseline?.clip ?? homologation.baseClip,
    refDensity: baseline?.densityKgM3 ?? homologation.refDensity,
    jetStep: homologation.jetStep,
    fuelJetFactor: fuel.jetFactor,
    highAdjPct: profile.highAdjPct,
    midAdjPct: profile.midAdjPct,
    availableJetSizes: profile.availableJetSizes,
  };
}

export function describeKart({ engine, fuel }: Kart): string {
  return `${formatEngineName(engine)} · ${fuel.label}`;
}
