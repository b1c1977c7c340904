import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useContainer } from '../../container/ContainerContext';
import { useRuntimeValue, useSettings, useWeather } from '../../container/stateHooks';
import { useWeatherFetch } from '../../container/useWeatherFetch';
import { type Conditions, getReadingPosition } from '../../domain/conditions';
import type { TrackDay } from '../../domain/trackDay';
import { Banner } from '../../ui/Banner';
import { NotificationsDeniedBanner } from '../../ui/NotificationsDeniedBanner';

export function NoForecastNotice({ conditions }: { conditions: Conditions }): ReactNode {
  const navigation = useNavigation();
  const { isLoading, isOffline } = useWeatherFetch();
  const { hourly } = useWeather();

  function describeCause(): string {
    if (isLoading) return 'Pitjet is fetching it now.';
    if (isOffline) return 'You are offline. Pitjet fetches it as soon as you have coverage.';
    if (!getReadingPosition(conditions)) return 'Pitjet does not know where you are. Choose your track.';
    if (hourly.length > 0) return 'Your reading is too old to forecast from. Update the conditions.';
    return 'The weather service sent none. Pitjet tries again every 30 minutes.';
  }

  return (
    <Banner
      tone="warning"
      icon="cloudOff"
      title="No forecast, so no alerts ahead"
      message={describeCause()}
      onPress={() => navigation.navigate('Conditions')}
    />
  );
}

export function AlertsNotice(): ReactNode {
  const { services, setAlertsOn } = useContainer();
  const { alertsOn } = useSettings();
  const permission = useRuntimeValue('notificationPermission');

  if (!alertsOn)
    return (
      <Banner
        tone="neutral"
        icon="alertsOff"
        title="Weather alerts are off"
        message="Tap to switch them on."
        onPress={() => void setAlertsOn(true)}
      />
    );
  return (
    permission === 'denied' && (
      <NotificationsDeniedBanner onOpenSettings={() => void services.links.openSystemSettings()} />
    )
  );
}

export function LiveActivityNotice({ trackDay }: { trackDay: TrackDay }): ReactNode {
  const { services, restoreLiveActivity } = useContainer();
  const areLiveActivitiesOff = useRuntimeValue('areLiveActivitiesOff');

  if (trackDay.isLiveActivityDismissed) {
    return (
      <Banner
        tone="neutral"
        icon="phone"
        title="The jet is off your lock screen"
        message="Tap to put it back."
        onPress={() => void restoreLiveActivity()}
      />
    );
  }
  return (
    areLiveActivitiesOff && (
      <Banner
        tone="neutral"
        icon="phone"
        title="Live Activities are off for Pitjet"
        message="Allow them in Settings to see the jet on your lock screen."
        onPress={() => void services.links.openSystemSettings()}
      />
    )
  );
}
