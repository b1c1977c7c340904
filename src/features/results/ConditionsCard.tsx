import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { findTrack } from '../../catalog/tracks';
import { useContainer } from '../../container/ContainerContext';
import { useSettings, useWeather } from '../../container/stateHooks';
import { useWeatherFetch } from '../../container/useWeatherFetch';
import { type Conditions, formatReading, isReadingStale } from '../../domain/conditions';
import { joinDetails } from '../../domain/numberFormat';
import { formatDataAge } from '../../domain/time';
import { describeWeatherOrigin } from '../../domain/weather';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Flex';
import { IconButton } from '../../ui/IconButton';
import { StaleChip } from '../../ui/jetting/StaleChip';
import { Text } from '../../ui/Text';

export const ConditionsCard = memo(function ConditionsCard({
  conditions,
  nowMs,
}: {
  conditions: Conditions;
  nowMs: number;
}): ReactNode {
  const navigation = useNavigation();
  const container = useContainer();
  const units = useSettings();
  const { origin } = useWeather();
  const { isLoading, isDisabled, isOffline, notice } = useWeatherFetch();
  const isStale = isReadingStale(conditions, nowMs);
  const track = findTrack(conditions.trackId);

  return (
    <>
      <Card gap={8}>
        <Row gap={6}>
          <Column shouldFill>
            <Text variant="bodyStrong">{formatReading(conditions, units)}</Text>
            {track && (
              <Text variant="caption" color="textMuted">
                {track.name}
              </Text>
            )}
            <Text variant="caption" color="textMuted">
              {joinDetails([
                describeWeatherOrigin(conditions, origin, units.altUnit),
                formatDataAge(conditions.fetchedAt, nowMs),
              ])}
            </Text>
          </Column>
          <IconButton
            variant="card"
            icon="edit"
            label="Edit conditions"
            onPress={() => navigation.navigate('Conditions')}
          />
          <IconButton
            variant="card"
            icon="refresh"
            label="Refresh weather"
            isBusy={isLoading}
            isDisabled={isDisabled}
            onPress={() => void container.refreshWeather('user')}
          />
        </Row>
        {(isStale || isOffline) && (
          <Row gap={6} shouldWrap>
            {isStale && <StaleChip />}
            {isOffline && <Chip tone="neutral" icon="offline" label="Offline · Enter values by hand" />}
          </Row>
        )}
      </Card>
      {notice && !isOffline && <Banner onPress={() => navigation.navigate('Conditions')} {...notice} />}
    </>
  );
});
