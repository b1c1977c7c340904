import { type Engine, type FixedParts, formatEngineName, type Homologation } from './engine';
import { REFERENCE_FUEL } from './fuel';
import { formatJetSetting } from './jetting';
import type { SyncedRecord } from './syncedRecord';
import type { TrackType } from './track';
import { formatDensity } from './units';

/** A jet and clip that ran well on one engine, with the air and fuel of that day. */
export interface Baseline {
  mainJet: number;
  clip: number;
  densityKgM3: number;
  fuelJetFactor: number;
}

/** The fields of a profile that the user edits. */
export interface ProfileDraft {
  name: string;
  engineId: string;
  homologationId: string;
  floatType: string;
  floatHeightMm: number | null;
  oil: string;
  trackType: TrackType;
  fuelId: string;
  customAfr: number | null;
  customDensity: number | null;
  highAdjPct: number;
  midAdjPct: number;
  baseline: Baseline | null;
  confirmedParts: FixedParts | null;
  /** Ascending. Empty when the user has not listed any. */
  availableJetSizes: number[];
}

export interface EngineProfile extends ProfileDraft, SyncedRecord {}

/** Returns the engine's name, numbered if `existingNames` contains it. */
export function suggestProfileName(engine: Engine, existingNames: readonly string[]): string {
  const baseName = formatEngineName(engine);
  let name = baseName;
  for (let suffix = 2; existingNames.includes(name); suffix += 1) name = `${baseName} ${suffix}`;
  return name;
}

export function createProfileDraft(engine: Engine, name: string): ProfileDraft {
  return {
    name,
    engineId: engine.id,
    homologationId: engine.homologations[0].id,
    floatType: '',
    floatHeightMm: null,
    oil: '',
    trackType: 'sprint',
    fuelId: REFERENCE_FUEL.id,
    customAfr: null,
    customDensity: null,
    highAdjPct: 0,
    midAdjPct: 0,
    baseline: null,
    confirmedParts: null,
    availableJetSizes: [],
  };
}

export function getFixedParts(draft: ProfileDraft, homologation: Homologation): FixedParts {
  const { needle, sprayNozzle, idleDiffuser, idleJet } = draft.confirmedParts ?? homologation;
  return { needle, sprayNozzle, idleDiffuser, idleJet };
}

function normalizePartName(name: string): string {
  return name.replace(/[\s-]/g, '').toUpperCase();
}

function isSamePartName(first: string, second: string): boolean {
  return first === second || normalizePartName(first) === normalizePartName(second);
}

/** Compares the needle and spray nozzle, the parts that a main jet size depends on. "dp268" equals "DP 268". */
export function hasSameMeteringParts(first: FixedParts, second: Pick<FixedParts, 'needle' | 'sprayNozzle'>): boolean {
  return isSamePartName(first.needle, second.needle) && isSamePartName(first.sprayNozzle, second.sprayNozzle);
}

/** True when the catalog has no safe starting jet for this engine with these parts. */
export function isBaselineRequired(draft: ProfileDraft, homologation: Homologation): boolean {
  return homologation.requiresBaseline || !hasSameMeteringParts(homologation, getFixedParts(draft, homologation));
}

export function formatBaseline(baseline: Baseline): string {
  return `${formatJetSetting(baseline)} at ${formatDensity(baseline.densityKgM3)}`;
}

/** Adjustments are relative to the base jet, so they reset with it. */
export function setBaseline<Draft extends ProfileDraft>(draft: Draft, baseline: Baseline | null): Draft {
  return { ...draft, baseline, highAdjPct: 0, midAdjPct: 0 };
}

/** The fields that are valid only together: a baseline is for one engine with one set of parts. */
function pickEngineFields(draft: ProfileDraft): Partial<ProfileDraft> {
  const { engineId, homologationId, confirmedParts, baseline, highAdjPct, midAdjPct } = draft;
  return { engineId, homologationId, confirmedParts, baseline, highAdjPct, midAdjPct };
}

/** Only the edited fields, so that saving a form keeps the changes that synced while it was open. */
export function listProfileChanges(before: ProfileDraft, after: ProfileDraft): Partial<ProfileDraft> {
  const changes = Object.entries(after).filter(([name, value]) => value !== before[name as keyof ProfileDraft]);
  const engineFields = pickEngineFields(after);
  const hasEngineChange = changes.some(([name]) => name in engineFields);
  return { ...Object.fromEntries(changes), ...(hasEngineChange && engineFields) };
}

/** Clears what belongs to the previous engine. Returning to the engine of `savedProfile` restores its values. */
export function changeEngine(draft: ProfileDraft, engine: Engine, savedProfile: ProfileDraft | null): ProfileDraft {
  if (engine.id === draft.engineId) return draft;
  const source = savedProfile?.engineId === engine.id ? savedProfile : createProfileDraft(engine, draft.name);
  return {
    ...draft,
    ...pickEngineFields(source),
    floatType: source.floatType,
    availableJetSizes: source.availableJetSizes,
  };
}

function clearBaselineIfPartsDiffer(draft: ProfileDraft, homologation: Homologation, parts: FixedParts): ProfileDraft {
  return hasSameMeteringParts(getFixedParts(draft, homologation), parts) ? draft : setBaseline(draft, null);
}

export function changeHomologation(draft: ProfileDraft, current: Homologation, next: Homologation): ProfileDraft {
  if (next.id === current.id) return draft;
  return { ...clearBaselineIfPartsDiffer(draft, current, next), homologationId: next.id, confirmedParts: null };
}

export function confirmParts(draft: ProfileDraft, homologation: Homologation, parts: FixedParts): ProfileDraft {
  return { ...clearBaselineIfPartsDiffer(draft, homologation, parts), confirmedParts: parts };
}

/** Falls back to the newest of `profiles` when `activeProfileId` is unset or was deleted. */
export function selectActiveProfile(
  profiles: readonly EngineProfile[],
  activeProfileId: string | null,
): EngineProfile | null {
  return profiles.find(({ id }) => id === activeProfileId) ?? profiles[0] ?? null;
}
