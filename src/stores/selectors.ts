import type { Stores } from './createStores';
import { resolveKart } from '../catalog/resolveKart';
import { type Calculation, createCalculation } from '../domain/calculation';
import { type EngineProfile, selectActiveProfile } from '../domain/profile';

export function getActiveProfile(stores: Stores): EngineProfile | null {
  return selectActiveProfile(stores.profiles.getState().records, stores.settings.getState().activeProfileId);
}

/** A user with karts is past onboarding, also when the settings were unreadable. */
export function isOnboarded(stores: Stores): boolean {
  return stores.settings.getState().isOnboarded || stores.profiles.getState().records.length > 0;
}

export function findProfile(stores: Stores, profileId: string): EngineProfile | null {
  return stores.profiles.getState().records.find(({ id }) => id === profileId) ?? null;
}

export function getCalculation(stores: Stores, profile: EngineProfile | null): Calculation | null {
  const { conditions } = stores.weather.getState();
  return profile && conditions ? createCalculation(resolveKart(profile), conditions) : null;
}
