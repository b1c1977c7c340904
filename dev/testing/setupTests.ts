import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { configureGlobal } from 'fast-check';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no layout for FlashList to measure. FlatList takes the same props.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));

configureGlobal({ seed: 27, numRuns: 200 });

// A console warning fails the test that caused it.
const consoleMessages = [];
beforeEach(() => {
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
