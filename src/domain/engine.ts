import type { Range } from './limits';
import { joinDetails } from './numberFormat';

export const CARBURETTOR_IDS = ['PHBG18', 'VHSH30'] as const;
export type CarburettorId = (typeof CARBURETTOR_IDS)[number];

interface Carburettor {
  label: string;
  floatTypes: readonly string[];
  /** The sizes that a user can enter as a baseline. */
  mainJetRange: Range;
}

export const CARBURETTORS: Record<CarburettorId, Carburettor> = {
  PHBG18: { label: 'Dell’Orto PHBG 18', floatTypes: ['4 g'], mainJetRange: { min: 60, max: 130 } },
  VHSH30: { label: 'Dell’Orto VHSH 30', floatTypes: ['4 g', '9 g'], mainJetRange: { min: 90, max: 230 } },
};

/** The parts that a homologation fixes. They are never calculated. */
export interface FixedParts {
  needle: string;
  sprayNozzle: string;
  idleDiffuser: string | null;
  idleJet: number;
}

export interface Homologation extends FixedParts {
  id: string;
  engineId: string;
  code: string;
  baseMainJet: number;
  jetStep: number;
  baseClip: number;
  refDensity: number;
  /** Whether the parts have been compared with the manufacturer's identification sheet. */
  isVerified: boolean;
  /** True when nothing shows that `baseMainJet` is on the rich side. */
  requiresBaseline: boolean;
}

export interface Engine {
  id: string;
  name: string;
  carb: CarburettorId;
  homologations: [Homologation, ...Homologation[]];
}

export function formatEngineName(engine: Engine): string {
  return `ROK ${engine.name}`;
}

/** Lists `parts` for display, without the idle diffuser when the carburettor has none. */
export function listFixedParts(parts: FixedParts): { label: string; value: string }[] {
  return [
    { label: 'Needle', value: parts.needle },
    { label: 'Spray nozzle', value: parts.sprayNozzle },
    ...(parts.idleDiffuser === null ? [] : [{ label: 'Idle diffuser', value: parts.idleDiffuser }]),
    { label: 'Idle jet', value: String(parts.idleJet) },
  ];
}

export function formatFixedParts({ needle, sprayNozzle, idleDiffuser, idleJet }: FixedParts): string {
  return joinDetails([needle, sprayNozzle, idleDiffuser, `idle ${idleJet}`]);
}
