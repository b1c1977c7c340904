import type { AppContainer } from './createAppContainer';
import { getActiveTrackDay } from '../domain/trackDay';

/** The handler of the background task. It needs no React tree. */
export async function runBackgroundRefresh(container: AppContainer): Promise<void> {
  const { services, stores } = container;
  await container.launchStateLoaded;
  // The alerts that are already scheduled are better than a plan from incomplete state.
  if (stores.persistence.problems.getState().unreadableKeys.length > 0) return;

  if (getActiveTrackDay(stores.trackDay.getState().trackDay, services.clock.getNowMs()))
    await container.refreshWeather('background');
  await container.reconcileTrackDay();
  // iOS suspends the process when the handler resolves.
  await stores.persistence.waitForWrites();
}
