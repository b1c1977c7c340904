import { useContainer } from './ContainerContext';
import { useRuntimeValue, useWeather } from './stateHooks';
import type { WeatherFetchStatus } from '../stores/runtimeState';
import type { BannerProps } from '../ui/Banner';

const MANUAL_ENTRY_TITLE = 'Enter values by hand';

const OFFLINE_NOTICE: BannerProps = {
  tone: 'neutral',
  icon: 'offline',
  title: MANUAL_ENTRY_TITLE,
  message: 'You are offline. The jetting works without coverage.',
};

const IMPRECISE_NOTICE: BannerProps = {
  tone: 'warning',
  icon: 'location',
  title: 'Check the altitude',
  message: 'Your location is only approximate. Choose your track, or enter its altitude.',
};

export interface WeatherFetch {
  isLoading: boolean;
  isDisabled: boolean;
  isOffline: boolean;
  notice: BannerProps | null;
}

function describeStatus(status: WeatherFetchStatus, openSettings: () => void): BannerProps | null {
  const warning = { tone: 'warning', icon: 'warning', title: MANUAL_ENTRY_TITLE } as const;
  switch (status.kind) {
    case 'failed':
      return { ...warning, message: 'The weather could not be fetched. You can try again in a moment.' };
    case 'outOfRange':
      return { ...warning, message: `The fetched ${status.valueText} is outside what Pitjet can jet for.` };
    case 'noPosition':
      return {
        ...warning,
        icon: 'locationOff',
        title: 'Could not find your location',
        message: 'Choose your track, or enter values by hand.',
      };
    case 'locationDenied':
      return {
        ...warning,
        icon: 'locationOff',
        title: 'Location is off for Pitjet',
        message: 'Choose your track, enter values by hand, or allow location in Settings.',
        onPress: openSettings,
      };
    default:
      return null;
  }
}

/** The state of the weather fetch, as Conditions, Results and Track day present it. */
export function useWeatherFetch(): WeatherFetch {
  const { links } = useContainer().services;
  const isOffline = !useRuntimeValue('isConnected');
  const status = useRuntimeValue('weatherFetch');
  const { isAltitudeEstimated } = useWeather();

  const onlineNotice =
    describeStatus(status, () => void links.openSystemSettings()) ?? (isAltitudeEstimated ? IMPRECISE_NOTICE : null);
  return {
    isLoading: status.kind === 'loading',
    isDisabled: isOffline || (status.kind === 'failed' && !status.canRetry),
    isOffline,
    notice: isOffline ? OFFLINE_NOTICE : onlineNotice,
  };
}
