import { getLocales } from 'expo-localization';

import { readDeviceRegion } from './readDeviceRegion';

jest.mock('expo-localization');

it.each([
  [
    { regionCode: 'IT', measurementSystem: 'metric', temperatureUnit: 'celsius', decimalSeparator: ',' },
    { usesUsUnits: false, tempUnit: 'C', decimalSeparator: ',' },
  ],
  [
    { regionCode: 'US', measurementSystem: 'metric', temperatureUnit: 'fahrenheit', decimalSeparator: '.' },
    { usesUsUnits: false, tempUnit: 'F', decimalSeparator: '.' },
  ],
  [
    { regionCode: 'US', measurementSystem: null, temperatureUnit: null, decimalSeparator: null },
    { usesUsUnits: true, tempUnit: null, decimalSeparator: '.' },
  ],
])('maps the locale %j', (locale, expectedRegion) => {
  getLocales.mockReturnValue([locale]);

  expect(readDeviceRegion()).toEqual(expectedRegion);
});
