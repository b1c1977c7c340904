import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { createDeviceSharing } from './createDeviceSharing';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it('shares the CSV as a file in the cache directory', async () => {
  const write = jest.fn();
  File.mockImplementation((directory, name) => ({ uri: `${directory}/${name}`, create: jest.fn(), write }));

  await createDeviceSharing().shareCsv('runs.csv', 'a,b');

  expect(write).toHaveBeenCalledWith('a,b');
  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/runs.csv');
});

it('shares the image of a second capture when the first one fails', async () => {
  captureRef.mockRejectedValueOnce(new Error('drawViewHierarchyInRect failed')).mockResolvedValue('/cache/card.png');

  await createDeviceSharing().shareViewAsImage({});

  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/card.png');
});
