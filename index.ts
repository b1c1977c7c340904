import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createAppContainer } from './src/container/createAppContainer';
import { runBackgroundRefresh } from './src/container/runBackgroundRefresh';
import { readAppInfo } from './src/services/appInfo/readAppInfo';
import { createDeviceBackgroundTask } from './src/services/background/createDeviceBackgroundTask';
import { createDeviceBarometer } from './src/services/barometer/createDeviceBarometer';
import { createSystemClock } from './src/services/clock/createSystemClock';
import { createCloudKitStore } from './src/services/cloud/createCloudKitStore';
import { createNetInfoConnectivity } from './src/services/connectivity/createNetInfoConnectivity';
import { createDeviceDisplay } from './src/services/display/createDeviceDisplay';
import { createDeviceFeedback } from './src/services/feedback/createDeviceFeedback';
import { createDeviceHaptics } from './src/services/haptics/createDeviceHaptics';
import { createApiClient } from './src/services/http/createApiClient';
import { createUuidGenerator } from './src/services/ids/createUuidGenerator';
import { createAppStateLifecycle } from './src/services/lifecycle/createAppStateLifecycle';
import { createDeviceLinks } from './src/services/links/createDeviceLinks';
import { createDeviceLiveActivities } from './src/services/liveActivity/createDeviceLiveActivities';
import { createDeviceLocation } from './src/services/location/createDeviceLocation';
import { createDeviceNotifications } from './src/services/notifications/createDeviceNotifications';
import { readDeviceRegion } from './src/services/region/readDeviceRegion';
import { createDeviceSharing } from './src/services/sharing/createDeviceSharing';
import { createHttpSnapshotApi } from './src/services/snapshots/createHttpSnapshotApi';
import { createDeviceStorage } from './src/services/storage/createDeviceStorage';
import { createConnectedWatch } from './src/services/watch/createConnectedWatch';
import { createHttpWeatherSource } from './src/services/weather/createHttpWeatherSource';
import { createDeviceWidgets } from './src/services/widgets/createDeviceWidgets';

const appInfo = readAppInfo();
const apiClient = createApiClient(appInfo.apiUrl);

const container = createAppContainer({
  appInfo,
  backgroundTask: createDeviceBackgroundTask(),
  barometer: createDeviceBarometer(),
  clock: createSystemClock(),
  cloud: createCloudKitStore(),
  connectivity: createNetInfoConnectivity(),
  display: createDeviceDisplay(),
  feedback: createDeviceFeedback(),
  haptics: createDeviceHaptics(),
  ids: createUuidGenerator(),
  lifecycle: createAppStateLifecycle(),
  links: createDeviceLinks(),
  liveActivities: createDeviceLiveActivities(),
  location: createDeviceLocation(),
  notifications: createDeviceNotifications(),
  region: readDeviceRegion(),
  sharing: createDeviceSharing(),
  snapshots: createHttpSnapshotApi(apiClient),
  storage: createDeviceStorage(),
  watch: createConnectedWatch(),
  weather: createHttpWeatherSource(apiClient),
  widgets: createDeviceWidgets(),
});

container.services.backgroundTask.defineHandler(() => runBackgroundRefresh(container));
registerRootComponent(() => createElement(App, { container }));
