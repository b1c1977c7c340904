import { addEventListener } from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from './createNetInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', (isConnected, expectedState) => {
  addEventListener.mockImplementation((listener) => listener({ isConnected, isInternetReachable: false }));
  const listener = jest.fn();

  createNetInfoConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedState);
});
