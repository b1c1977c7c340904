import { type AirProperties, calculateAirProperties } from './air';
import type { Conditions } from './conditions';
import type { FixedParts } from './engine';
import { classifyIcing, type Icing } from './icing';
import { calculateJetting, type JetSetting, type Jetting } from './jetting';
import type { Kart } from './kart';

export interface Result extends JetSetting, FixedParts {
  unroundedMainJet: number;
  densityKgM3: number;
  densityAltM: number;
  relHpPct: number;
  icing: Icing;
}

/** A `Result` with its inputs and intermediate values. It is derived on demand and never stored. */
export interface Calculation {
  kart: Kart;
  conditions: Conditions;
  air: AirProperties;
  jetting: Jetting;
  result: Result;
}

export function createCalculation(kart: Kart, conditions: Conditions): Calculation {
  const air = calculateAirProperties(conditions);
  const jetting = calculateJetting(kart.parameters, air.densityKgM3);
  const result: Result = {
    mainJet: jetting.mainJet,
    unroundedMainJet: jetting.unroundedMainJet,
    clip: jetting.clip,
    ...kart.parts,
    densityKgM3: air.densityKgM3,
    densityAltM: air.densityAltM,
    relHpPct: air.relHpPct,
    icing: classifyIcing(conditions.tempC, conditions.rhPct),
  };
  return { kart, conditions, air, jetting, result };
}
