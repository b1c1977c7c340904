import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { configureGlobal } from 'fast-check';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no layout for the sheet to measure. The Playwright tests use the real one.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));

configureGlobal({ seed: 27, numRuns: 200 });

// @react-navigation/stack reads this deprecated export when it loads, which warns once.
jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
void jest.requireActual('react-native').InteractionManager;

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
