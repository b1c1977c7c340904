import { createLiveActivity, type LiveActivity } from 'expo-widgets';

import type { LiveActivities } from './LiveActivities';
import type { GlancePayload } from '../../contracts/glancePayload';
import { TrackDayActivity } from '../../widgets/TrackDayActivity';

export function createDeviceLiveActivities(): LiveActivities {
  const factory = createLiveActivity('TrackDayActivity', TrackDayActivity);

  function findInstance(id: string): LiveActivity<GlancePayload> | undefined {
    return factory.getInstances().find((instance) => instance.getId() === id);
  }

  return {
    listActivityIds: () => factory.getInstances().map((instance) => instance.getId()),
    startActivity(payload) {
      try {
        return factory.start(payload, payload.url, new Date(payload.staleAtMs)).getId();
      } catch {
        // expo-widgets has no query for the Live Activities setting; `start` throws when it is off.
        return null;
      }
    },
    updateActivity: async (id, payload) => findInstance(id)?.update(payload, new Date(payload.staleAtMs)),
    endActivity: async (id) => findInstance(id)?.end('immediate'),
  };
}
