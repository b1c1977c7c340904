import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useContainer } from './ContainerContext';
import { resolveKart } from '../catalog/resolveKart';
import { type Calculation, createCalculation } from '../domain/calculation';
import { type JetPoint, listJetPoints } from '../domain/forecast';
import { type EngineProfile, selectActiveProfile } from '../domain/profile';
import type { Run } from '../domain/run';
import type { Settings } from '../domain/settings';
import { getActiveTrackDay, type TrackDay } from '../domain/trackDay';
import type { WeatherState } from '../domain/weather';
import type { RuntimeState } from '../stores/runtimeState';

export function useSettings(): Settings {
  return useStore(useContainer().stores.settings);
}

export function useWeather(): WeatherState {
  return useStore(useContainer().stores.weather);
}

export function useRuntimeValue<Name extends keyof RuntimeState>(name: Name): RuntimeState[Name] {
  return useStore(useContainer().stores.runtime, (state) => state[name]);
}

export function useProfiles(): EngineProfile[] {
  return useStore(useContainer().stores.profiles, (state) => state.records);
}

export function useActiveProfile(): EngineProfile | null {
  return selectActiveProfile(useProfiles(), useSettings().activeProfileId);
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** A screen behind the focused one does not render for each edit of a run. It catches up when it regains focus. */
export function useRuns(): Run[] {
  const { runs } = useContainer().stores;
  return useSyncExternalStore(useIsFocused() ? runs.subscribe : subscribeToNothing, () => runs.getState().records);
}

export function useAreRunsLoaded(): boolean {
  return useStore(useContainer().stores.runs, (state) => state.isLoaded);
}

export function useActiveTrackDay(nowMs: number): TrackDay | null {
  return useStore(useContainer().stores.trackDay, (state) => getActiveTrackDay(state.trackDay, nowMs));
}

/** Calculates `profile` in the current conditions. Null when either is missing. */
export function useCalculation(profile: EngineProfile | null): Calculation | null {
  const { conditions } = useWeather();
  return useMemo(
    () => (profile && conditions ? createCalculation(resolveKart(profile), conditions) : null),
    [profile, conditions],
  );
}

export function useJetPoints(calculation: Calculation): JetPoint[] {
  const { hourly } = useWeather();
  return useMemo(() => listJetPoints(calculation, hourly), [calculation, hourly]);
}
