import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent, requireNativeModule } from 'expo';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createFakeServices, SAMPLE_NOW_MS } from './dev/fakes/createFakeServices';
import { seedStorage } from './dev/samples/seedStorage';
import { runAndSettle, tapControls } from './dev/testing/renderApp';

// jest-expo mocks the native side of most Expo modules. These are the native modules that it does not cover.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return { ...constants, __esModule: true, default: { expoConfig: jest.requireActual('./app.config').default() } };
});
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: () => null }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-task-manager');
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline: jest.fn() }),
  createLiveActivity: () => ({ getInstances: () => [] }),
}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const localModules = {
    PitjetCloud: { getAccount: async () => '{"failure":{"errorCode":9}}' },
    PitjetWatch: { sendWatchState: jest.fn() },
  };
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) => localModules[name] ?? expo.requireNativeModule(name),
  };
});

beforeAll(async () => {
  await seedStorage({ ...createFakeServices(), storage: AsyncStorage }, {});
  jest.requireActual('./index');
});

beforeEach(async () => {
  jest.setSystemTime(SAMPLE_NOW_MS);
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await runAndSettle();
});

it('boots the production entry point to the stored jet', () => {
  expect(screen.getByLabelText('Main jet 140')).toBeOnTheScreen();
});

it('sends the jet to the watch module', () => {
  expect(JSON.parse(requireNativeModule('PitjetWatch').sendWatchState.mock.lastCall[0])[0].payload.mainJet).toBe('140');
});

it('shows the account state of the CloudKit module', async () => {
  await tapControls('Logbook tab');

  expect(screen.getByText('Not signed in to iCloud')).toBeOnTheScreen();
});

it('defines a background task that succeeds without a React tree', async () => {
  screen.unmount();
  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});
