import type { Region } from '../domain/settings';
import type { AppInfo } from './appInfo/AppInfo';
import type { BackgroundTask } from './background/BackgroundTask';
import type { Barometer } from './barometer/Barometer';
import type { Clock } from './clock/Clock';
import type { CloudStore } from './cloud/CloudStore';
import type { Connectivity } from './connectivity/Connectivity';
import type { Display } from './display/Display';
import type { Feedback } from './feedback/Feedback';
import type { Haptics } from './haptics/Haptics';
import type { IdGenerator } from './ids/IdGenerator';
import type { Lifecycle } from './lifecycle/Lifecycle';
import type { Links } from './links/Links';
import type { LiveActivities } from './liveActivity/LiveActivities';
import type { LocationService } from './location/LocationService';
import type { Notifications } from './notifications/Notifications';
import type { Sharing } from './sharing/Sharing';
import type { SnapshotApi } from './snapshots/SnapshotApi';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { Watch } from './watch/Watch';
import type { WeatherSource } from './weather/WeatherSource';
import type { Widgets } from './widgets/Widgets';

/** Everything outside the JavaScript process. An entry point builds one and hands it to `createAppContainer`. */
export interface Services {
  appInfo: AppInfo;
  backgroundTask: BackgroundTask;
  barometer: Barometer;
  clock: Clock;
  cloud: CloudStore;
  connectivity: Connectivity;
  display: Display;
  feedback: Feedback;
  haptics: Haptics;
  ids: IdGenerator;
  lifecycle: Lifecycle;
  links: Links;
  liveActivities: LiveActivities;
  location: LocationService;
  notifications: Notifications;
  region: Region;
  sharing: Sharing;
  snapshots: SnapshotApi;
  storage: KeyValueStorage;
  watch: Watch;
  weather: WeatherSource;
  widgets: Widgets;
}
