import { METRIC_UNITS, type TemperatureUnit, type UnitPreferences, US_UNITS } from './units';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings extends UnitPreferences {
  theme: ThemePreference;
  alertsOn: boolean;
  alertThresholdPct: number;
  isOnboarded: boolean;
  activeProfileId: string | null;
}

/** The regional preferences of the device. */
export interface Region {
  usesUsUnits: boolean;
  /** Null when the device reports no preference. */
  tempUnit: TemperatureUnit | null;
  decimalSeparator: '.' | ',';
}

export function createDefaultSettings(region: Region): Settings {
  const units = region.usesUsUnits ? US_UNITS : METRIC_UNITS;
  return {
    ...units,
    tempUnit: region.tempUnit ?? units.tempUnit,
    theme: 'system',
    alertsOn: true,
    alertThresholdPct: 1.5,
    isOnboarded: false,
    activeProfileId: null,
  };
}
