import { createFakeClock, type FakeClock } from './createFakeClock';
import { FakeConnectivity, FakeLifecycle, FakeLinks } from './eventSources';
import { FakeCloud } from './FakeCloud';
import { FakeLiveActivities } from './FakeLiveActivities';
import { FakeLocation } from './FakeLocation';
import { FakeNotifications } from './FakeNotifications';
import { FakeSnapshotApi } from './FakeSnapshotApi';
import { FakeStorage } from './FakeStorage';
import { FakeWeatherSource } from './FakeWeatherSource';
import { FakeBackgroundTask, FakeDisplay, FakeFeedback, FakeSharing, FakeTimelineReceiver } from './recorders';
import type { Services } from '../../src/services/Services';

/** Saturday 10 October 2026, 10:18 local time. */
export const SAMPLE_NOW_MS = new Date(2026, 9, 10, 10, 18).getTime();

export interface FakeServices extends Services {
  backgroundTask: FakeBackgroundTask;
  clock: FakeClock;
  cloud: FakeCloud;
  connectivity: FakeConnectivity;
  display: FakeDisplay;
  feedback: FakeFeedback;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  liveActivities: FakeLiveActivities;
  location: FakeLocation;
  notifications: FakeNotifications;
  sharing: FakeSharing;
  snapshots: FakeSnapshotApi;
  storage: FakeStorage;
  watch: FakeTimelineReceiver;
  weather: FakeWeatherSource;
  widgets: FakeTimelineReceiver;
}

/** Shared by all instances, so that ids are unique across fake devices. */
let idCount = 0;

export function createFakeServices(nowMs = SAMPLE_NOW_MS): FakeServices {
  const clock = createFakeClock(nowMs);
  return {
    appInfo: { version: '1.0.0', apiUrl: 'https://example.com', supportEmail: 'support@example.com' },
    backgroundTask: new FakeBackgroundTask(),
    barometer: { readPressure: async () => ({ kind: 'pressure', stationPressureHpa: 1002.6 }) },
    clock,
    cloud: new FakeCloud(),
    connectivity: new FakeConnectivity(),
    display: new FakeDisplay(),
    feedback: new FakeFeedback(),
    haptics: { playLightImpact: () => undefined },
    ids: { createId: () => `id-${(idCount += 1)}` },
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    liveActivities: new FakeLiveActivities(clock),
    location: new FakeLocation(),
    notifications: new FakeNotifications(clock),
    region: { usesUsUnits: false, tempUnit: null, decimalSeparator: '.' },
    sharing: new FakeSharing(),
    snapshots: new FakeSnapshotApi(),
    storage: new FakeStorage(),
    watch: new FakeTimelineReceiver(),
    weather: new FakeWeatherSource(clock),
    widgets: new FakeTimelineReceiver(),
  };
}
