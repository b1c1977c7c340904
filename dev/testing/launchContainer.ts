import { createAppContainer } from '../../src/container/createAppContainer';
import { startTriggers } from '../../src/container/startTriggers';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedStorage } from '../samples/seedStorage';

beforeEach(() => {
  jest.useFakeTimers();
});

/** Runs pending promises, short JavaScript timers and animations. The fake `Clock` service does not move. */
export function waitForIdle() {
  return jest.advanceTimersByTimeAsync(1000);
}

/** Launches the app without React on whatever `services.storage` holds. */
export async function relaunchContainer(services) {
  const container = createAppContainer(services);
  await container.launchStateLoaded;
  const terminateApp = startTriggers(container);
  await waitForIdle();
  return { ...container, terminateApp };
}

export async function launchContainer(seed = {}, services = createFakeServices()) {
  await seedStorage(services, seed, services.weather.model);
  return relaunchContainer(services);
}

export async function advanceClock(services, durationMs) {
  services.clock.advanceTime(durationMs);
  await waitForIdle();
}
