import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { findTrack } from '../../catalog/tracks';
import { useSettings, useWeather } from '../../container/stateHooks';
import { useNowMs } from '../../container/useNowMs';
import type { WeatherFetch } from '../../container/useWeatherFetch';
import { joinDetails } from '../../domain/numberFormat';
import { formatDataAge } from '../../domain/time';
import { formatTrackLocation, TRACK_TYPE_LABELS } from '../../domain/track';
import { describeWeatherOrigin } from '../../domain/weather';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

export function SourceCard({ weatherFetch, onFetch }: { weatherFetch: WeatherFetch; onFetch: () => void }): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { altUnit } = useSettings();
  const { conditions, origin, chosenTrack } = useWeather();
  const track = findTrack(chosenTrack?.trackId);

  return (
    <ListCard>
      <ListRow
        icon="location"
        title={track?.name ?? 'Choose your track'}
        subtitle={
          track ? joinDetails([formatTrackLocation(track), TRACK_TYPE_LABELS[track.trackType]]) : 'It sets the altitude'
        }
        onPress={() => navigation.navigate('TrackList')}
      />
      <ListRow
        icon="station"
        title={conditions ? describeWeatherOrigin(conditions, origin, altUnit) : 'No weather yet'}
        subtitle={
          conditions
            ? joinDetails([formatDataAge(conditions.fetchedAt, nowMs), origin?.station && origin.source])
            : 'Fetch it or type it'
        }
      >
        <Button
          label="Fetch weather"
          size="small"
          variant={conditions ? 'secondary' : 'primary'}
          isBusy={weatherFetch.isLoading}
          isDisabled={weatherFetch.isDisabled}
          onPress={onFetch}
        />
      </ListRow>
    </ListCard>
  );
}
