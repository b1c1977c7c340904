import { formatFixed, joinUnit } from './numberFormat';
import { calculateChangePct, roundToDecimals } from './rounding';

export interface Fuel {
  id: string;
  label: string;
  afr: number;
  densityKgL: number;
  jetFactor: number;
}

export const CUSTOM_FUEL_ID = 'custom';
export const REFERENCE_FUEL = { id: '98-e5', label: '98 E5', afr: 14, densityKgL: 0.745 };

export function createCustomFuel(afr: number, densityKgL: number): Fuel {
  const jetFactor = Math.sqrt((REFERENCE_FUEL.afr / afr) * (REFERENCE_FUEL.densityKgL / densityKgL));
  return { id: CUSTOM_FUEL_ID, label: 'Custom fuel', afr, densityKgL, jetFactor };
}

export function describeFuelEffect(jetFactor: number): string {
  const changePct = roundToDecimals(calculateChangePct(1, jetFactor), 1);
  if (changePct === 0) return `Same main jet as on ${REFERENCE_FUEL.label}`;
  const amount = joinUnit(formatFixed(Math.abs(changePct), 1), '%');
  return `Main jet ${amount} ${changePct > 0 ? 'larger' : 'smaller'} than on ${REFERENCE_FUEL.label}`;
}
