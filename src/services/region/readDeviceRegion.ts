import { getLocales } from 'expo-localization';

import type { Region } from '../../domain/settings';

const TEMPERATURE_UNITS_BY_NAME = { celsius: 'C', fahrenheit: 'F' } as const;

export function readDeviceRegion(): Region {
  const [locale] = getLocales();
  return {
    usesUsUnits: locale.measurementSystem ? locale.measurementSystem === 'us' : locale.regionCode === 'US',
    tempUnit: locale.temperatureUnit ? TEMPERATURE_UNITS_BY_NAME[locale.temperatureUnit] : null,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
  };
}
