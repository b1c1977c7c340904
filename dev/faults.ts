import type { FakeServices } from './fakes/createFakeServices';
import { SAMPLE_POSITION } from './fakes/FakeLocation';
import type { Services } from '../src/services/Services';

/** `services` is what the app receives: `fakes`, with the services that a browser can really provide. */
type ApplyFault = (fakes: FakeServices, services: Services) => unknown;

/** Conditions that can be added to any scenario. */
export const FAULTS = {
  offline: ({ connectivity }) => connectivity.setConnected(false),
  'backend-slow': (fakes, services) => {
    const responseDelay = new Promise<void>(() => undefined);
    services.weather = Object.assign(fakes.weather, { responseDelay });
    services.snapshots = Object.assign(fakes.snapshots, { responseDelay });
  },
  'backend-down': (fakes, services) => {
    services.weather = Object.assign(fakes.weather, { isFailing: true });
    services.snapshots = Object.assign(fakes.snapshots, { isFailing: true });
  },
  'weather-out-of-range': (fakes, services) => {
    fakes.weather.model = () => ({ tempC: 52, rhPct: 10, pressureHpa: 1002 });
    services.weather = fakes.weather;
  },
  'location-denied': ({ location }) => (location.permission = 'denied'),
  'location-imprecise': ({ location }) =>
    (location.position = { ...SAMPLE_POSITION, accuracyM: 5000, altitudeM: null }),
  'barometer-denied': (_, services) => (services.barometer = { readPressure: async () => ({ kind: 'denied' }) }),
  'notifications-denied': ({ notifications }) => (notifications.permission = 'denied'),
  'live-activities-off': ({ liveActivities }) => (liveActivities.isEnabled = false),
  'live-activity-dismissed': ({ liveActivities }) => (liveActivities.listRunning = () => []),
  'icloud-signed-out': ({ cloud }) => (cloud.accountId = null),
  'icloud-full': ({ cloud }) => (cloud.isFull = true),
  'icloud-data-deleted': ({ cloud }) => cloud.deleteZone(),
  'storage-corrupt': (_, { storage }) => storage.setItem('runs:2026-01', '{"version":1,"da'),
  'storage-full': (_, services) => {
    services.storage = {
      ...services.storage,
      setItem: (key) => Promise.reject(new Error(`No space left to write key "${key}"`)),
    };
  },
  'render-error': ({ links }) => {
    links.subscribe = () => {
      throw new Error('The render-error fault is enabled');
    };
  },
} satisfies Record<string, ApplyFault>;

export type FaultName = keyof typeof FAULTS;
