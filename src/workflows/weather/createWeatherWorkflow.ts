import { findTrack } from '../../catalog/tracks';
import { describeOutOfRangeValue } from '../../domain/airInput';
import { isSameSite, type Site } from '../../domain/site';
import type { Track } from '../../domain/track';
import type { WeatherReport } from '../../domain/weather';
import {
  applyEntry,
  applyForecast,
  applyReport,
  applyTrackChoice,
  type ConditionsEntry,
} from '../../domain/weatherTransitions';
import type { WeatherFetchStatus } from '../../stores/runtimeState';
import type { WorkflowContext } from '../WorkflowContext';
import { findFetchSite, getProtectedReading, type RefreshTrigger } from './findFetchSite';
import { setTrackType } from './setTrackType';

const RETRY_DELAY_MS = 5000;

export interface WeatherWorkflow {
  /** `altitudeM` overrides the site's altitude. Never rejects: the outcome is in `runtime.weatherFetch`. */
  refreshWeather: (trigger: RefreshTrigger, altitudeM?: number) => Promise<void>;
  saveConditions: (entry: ConditionsEntry) => void;
  /** Sets the altitude and the active kart's track type. Null means that the user is at no listed track. */
  chooseTrack: (track: Track | null) => void;
}

export function createWeatherWorkflow(context: WorkflowContext): WeatherWorkflow {
  const { services, stores, queryClient } = context;

  function getStatus(): WeatherFetchStatus {
    return stores.runtime.getState().weatherFetch;
  }

  function setStatus(weatherFetch: WeatherFetchStatus): void {
    stores.runtime.setState({ weatherFetch });
  }

  function reportFailure(trigger: RefreshTrigger): void {
    // The user has already entered the values by hand, and did not ask for this fetch.
    if (getProtectedReading(context, trigger)) return setStatus({ kind: 'idle' });

    const failure: WeatherFetchStatus = { kind: 'failed', canRetry: false };
    setStatus(failure);
    services.clock.startTimer(() => {
      if (getStatus() === failure) setStatus({ kind: 'failed', canRetry: true });
    }, RETRY_DELAY_MS);
  }

  function fetchReport({ lat, lon, altitudeM }: Site): Promise<WeatherReport> {
    const query = { lat, lon, altitudeM };
    return queryClient.fetchQuery({
      queryKey: ['weather', query],
      queryFn: () => services.weather.fetchWeather(query),
    });
  }

  function storeReport(report: WeatherReport, site: Site, trigger: RefreshTrigger): void {
    const isForecastOnly = getProtectedReading(context, trigger) !== null;
    const valueText = isForecastOnly ? null : describeOutOfRangeValue(report, stores.settings.getState());
    if (valueText) return setStatus({ kind: 'outOfRange', valueText });

    if (trigger === 'user') stores.runtime.setState({ userReading: 'unseen' });
    const state = stores.weather.getState();
    stores.weather.updateState(isForecastOnly ? applyForecast(state, report, site) : applyReport(state, report, site));
    stores.runtime.setState({ weatherFetch: { kind: 'idle' }, hasUncomparedFetch: true });
  }

  async function refreshWeather(trigger: RefreshTrigger, altitudeM?: number): Promise<void> {
    if (!stores.runtime.getState().isConnected || (trigger !== 'user' && getStatus().kind === 'loading')) return;

    // A typed reading, a track choice or another fetch replaces this status, which discards this fetch.
    const loading: WeatherFetchStatus = { kind: 'loading' };
    const isCurrent = (): boolean => getStatus() === loading;
    setStatus(loading);
    try {
      const foundSite = await findFetchSite(context, trigger);
      if (!foundSite) {
        const reason = (await services.location.hasPermission()) ? 'noPosition' : 'locationDenied';
        if (isCurrent()) setStatus({ kind: trigger === 'user' ? reason : 'idle' });
        return;
      }
      const site = { ...foundSite, altitudeM: altitudeM ?? foundSite.altitudeM };
      const report = await fetchReport(site);
      if (isCurrent()) storeReport(report, site, trigger);
    } catch {
      if (isCurrent()) reportFailure(trigger);
    }
  }

  function saveConditions(entry: ConditionsEntry): void {
    const state = stores.weather.getState();
    const nextState = applyEntry(state, entry, findTrack(state.chosenTrack?.trackId), services.clock.getNowMs());
    stores.runtime.setState({ weatherFetch: { kind: 'idle' }, userReading: 'unseen' });
    stores.weather.updateState(nextState);
    // This fetches only the forecast for a typed reading, and both for a fetched reading that has moved.
    if (nextState.hourly.length === 0) void refreshWeather('foreground');
  }

  function chooseTrack(track: Track | null): void {
    const state = stores.weather.getState();
    const wasFetching = getStatus().kind === 'loading';
    const isDetectedTrack = stores.runtime.getState().suggestedTrackId === track?.id;
    stores.runtime.setState({ weatherFetch: { kind: 'idle' }, suggestedTrackId: null });
    stores.weather.updateState(applyTrackChoice(state, track, services.clock.getNowMs()));
    if (!track) return;

    setTrackType(stores, track.trackType);

    const isFetchedElsewhere = state.conditions?.source === 'forecast' && !isSameSite(state.conditions, track);
    if (isFetchedElsewhere || (wasFetching && isDetectedTrack)) void refreshWeather('user');
    else if (wasFetching) void refreshWeather('foreground');
  }

  return { refreshWeather, saveConditions, chooseTrack };
}
