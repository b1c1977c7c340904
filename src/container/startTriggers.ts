import type { AppContainer } from './createAppContainer';
import { getReadingAgeMs } from '../domain/conditions';
import { MINUTE_MS } from '../domain/time';
import { getActiveTrackDay } from '../domain/trackDay';
import type { ReadonlyStore } from '../stores/createPersistedStore';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

type Unsubscribe = () => void;

function subscribeToValue<State, Value>(
  store: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (selectValue(state) !== selectValue(previousState)) listener(selectValue(state));
  });
}

function refreshAutomatically(container: AppContainer): Promise<void> {
  return container.refreshWeather(
    container.services.lifecycle.getState() === 'background' ? 'background' : 'foreground',
  );
}

/** Runs at launch, on returning to the foreground and on reconnecting. No step waits for another. */
function refreshAll(container: AppContainer): void {
  const { conditions, hourly } = container.stores.weather.getState();
  const nowMs = container.services.clock.getNowMs();
  const isRefreshDue = conditions && (hourly.length === 0 || getReadingAgeMs(conditions, nowMs) > REFRESH_INTERVAL_MS);
  if (isRefreshDue) void refreshAutomatically(container);
  void container.stores.persistence.retryFailedWrites();
  void container.reconcileTrackDay();
  void container.syncLogbook();
}

/** During a track day, refreshes every 30 minutes and reconciles at `endsAt`. */
function startTrackDayTimer(container: AppContainer): Unsubscribe {
  const { clock } = container.services;
  let cancelTimer: Unsubscribe | undefined;

  function getRemainingMs(): number {
    const trackDay = getActiveTrackDay(container.stores.trackDay.getState().trackDay, clock.getNowMs());
    return trackDay ? Date.parse(trackDay.endsAt) - clock.getNowMs() : 0;
  }

  function restartTimer(): void {
    cancelTimer?.();
    if (getRemainingMs() <= 0) return;
    cancelTimer = clock.startTimer(
      () => {
        if (getRemainingMs() > 0) void refreshAutomatically(container);
        void container.reconcileTrackDay();
        restartTimer();
      },
      Math.min(REFRESH_INTERVAL_MS, getRemainingMs()),
    );
  }

  restartTimer();
  const unsubscribe = subscribeToValue(
    container.stores.trackDay,
    ({ trackDay }) => trackDay?.id,
    () => {
      void refreshAutomatically(container);
      restartTimer();
    },
  );
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}

function subscribeToLifecycle(container: AppContainer): Unsubscribe {
  const { lifecycle } = container.services;
  let wasInBackground = lifecycle.getState() === 'background';
  return lifecycle.subscribe((state) => {
    if (state === 'inactive') return;
    // Timers stop in the background, so a debounced sync must start now.
    if (state === 'background') void Promise.all([container.reconcileTrackDay(), container.syncLogbook()]);
    else if (wasInBackground) refreshAll(container);
    wasInBackground = state === 'background';
  });
}

/** Connects the workflows to the events that start them. Returns a function that disconnects them. */
export function startTriggers(container: AppContainer): Unsubscribe {
  const { runtime, weather, settings, profiles, runs } = container.stores;
  const requestReconcile = (): void => void container.reconcileTrackDay();

  const unsubscribers = [
    container.services.connectivity.subscribe((isConnected) => runtime.setState({ isConnected })),
    subscribeToValue(
      runtime,
      ({ isConnected }) => isConnected,
      (isConnected) => {
        if (!isConnected) return;
        if (runtime.getState().weatherFetch.kind === 'failed') runtime.setState({ weatherFetch: { kind: 'idle' } });
        refreshAll(container);
      },
    ),
    subscribeToLifecycle(container),
    startTrackDayTimer(container),
    ...[weather, settings, profiles].map((store) => store.subscribe(requestReconcile)),
    runtime.subscribe((state, previous) => {
      const isNewlySeen = previous.userReading === 'unseen' && state.userReading !== 'unseen';
      if (isNewlySeen || (state.hasUncomparedFetch && !previous.hasUncomparedFetch)) requestReconcile();
    }),
    // Only the text of scheduled alerts depends on the runs.
    subscribeToValue(
      runs,
      ({ records }) => records,
      () => {
        if (container.stores.trackDay.getState().scheduledAlerts.length > 0) requestReconcile();
      },
    ),
    subscribeToValue(profiles, ({ localRevision }) => localRevision, container.scheduleSync),
    subscribeToValue(runs, ({ localRevision }) => localRevision, container.scheduleSync),
  ];
  refreshAll(container);
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
