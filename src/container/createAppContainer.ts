import { QueryClient } from '@tanstack/react-query';

import type { Services } from '../services/Services';
import { createStores, loadLaunchState } from '../stores/createStores';
import { createSyncWorkflow, type SyncWorkflow } from '../workflows/sync/createSyncWorkflow';
import { createTrackDayWorkflow, type TrackDayWorkflow } from '../workflows/trackDay/createTrackDayWorkflow';
import { createWeatherWorkflow, type WeatherWorkflow } from '../workflows/weather/createWeatherWorkflow';
import type { WorkflowContext } from '../workflows/WorkflowContext';

export interface AppContainer extends WorkflowContext, WeatherWorkflow, SyncWorkflow, TrackDayWorkflow {
  /** Resolves when the stores hold everything except the runs. Never rejects. */
  launchStateLoaded: Promise<void>;
}

export function createAppContainer(services: Services): AppContainer {
  const stores = createStores(services);
  // The workflows decide what happens offline and when to retry, so a query runs once and at once.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
  });
  const context: WorkflowContext = { services, stores, queryClient };
  return {
    ...context,
    ...createWeatherWorkflow(context),
    ...createSyncWorkflow(context),
    ...createTrackDayWorkflow(context),
    launchStateLoaded: loadLaunchState(stores),
  };
}
