import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createBrowserSharing } from './createBrowserSharing';
import { createHandOffServices } from './createHandOffServices';
import { type DevSetup, saveDevSetup } from './devSetup';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { FAULTS } from './faults';
import { seedStorage } from './samples/seedStorage';
import { SCENARIOS } from './scenarios';
import { type AppContainer, createAppContainer } from '../src/container/createAppContainer';
import { runBackgroundRefresh } from '../src/container/runBackgroundRefresh';
import { readAppInfo } from '../src/services/appInfo/readAppInfo';
import { createApiClient } from '../src/services/http/createApiClient';
import { createUuidGenerator } from '../src/services/ids/createUuidGenerator';
import { readDeviceRegion } from '../src/services/region/readDeviceRegion';
import type { Services } from '../src/services/Services';
import { createHttpSnapshotApi } from '../src/services/snapshots/createHttpSnapshotApi';
import { createDeviceStorage } from '../src/services/storage/createDeviceStorage';
import { createHttpWeatherSource } from '../src/services/weather/createHttpWeatherSource';

export interface DevLaunch {
  setup: DevSetup;
  fakes: FakeServices;
  container: AppContainer;
}

function createDevServices(fakes: FakeServices, isFreshInstall: boolean): Services {
  // The backend itself serves the exported preview. Under Metro, it has its own port.
  const appInfo = { ...readAppInfo(), ...(__DEV__ ? {} : { apiUrl: location.origin }) };
  const apiClient = createApiClient(appInfo.apiUrl);
  return {
    ...fakes,
    ...createHandOffServices(fakes),
    appInfo,
    ids: createUuidGenerator(),
    region: isFreshInstall ? readDeviceRegion() : fakes.region,
    sharing: Platform.OS === 'web' ? createBrowserSharing() : fakes.sharing,
    snapshots: createHttpSnapshotApi(apiClient),
    storage: createDeviceStorage(),
    weather: isFreshInstall ? createHttpWeatherSource(apiClient) : fakes.weather,
  };
}

export async function launchDevApp(setup: DevSetup, launchUrl: string | null): Promise<DevLaunch> {
  const { createSeed, weatherModel } = SCENARIOS[setup.scenarioName] ?? {};
  const fakes = createFakeServices(Date.now() + setup.clockOffsetMs);
  const services = createDevServices(fakes, !createSeed);
  fakes.links.launchUrl = launchUrl;
  if (weatherModel) fakes.weather.model = weatherModel;
  if (createSeed) {
    fakes.location.permission = 'granted';
    fakes.notifications.permission = 'granted';
  }

  if (!setup.isSeeded) {
    await AsyncStorage.clear();
    if (createSeed) await seedStorage(services, createSeed(), weatherModel);
  }
  const seededSetup = { ...setup, isSeeded: true };
  await saveDevSetup(seededSetup);
  for (const faultName of setup.faultNames) await FAULTS[faultName](fakes, services);

  const container = createAppContainer(services);
  services.backgroundTask.defineHandler(() => runBackgroundRefresh(container));
  return { setup: seededSetup, fakes, container };
}
