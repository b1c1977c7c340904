import fuelData from './fuels.json';
import { createCustomFuel, CUSTOM_FUEL_ID, type Fuel } from '../domain/fuel';
import type { ProfileDraft } from '../domain/profile';

export const FUELS: readonly Fuel[] = fuelData;

export function getFuel({
  fuelId,
  customAfr,
  customDensity,
}: Pick<ProfileDraft, 'fuelId' | 'customAfr' | 'customDensity'>): Fuel {
  if (fuelId === CUSTOM_FUEL_ID && customAfr !== null && customDensity !== null) {
    return createCustomFuel(customAfr, customDensity);
  }
  const fuel = FUELS.find(({ id }) => id === fuelId);
  if (!fuel) throw new Error(`Unknown fuelId "${fuelId}" (customAfr ${customAfr}, customDensity ${customDensity})`);
  return fuel;
}
