import type { ReactNode } from 'react';

import { findTrack } from '../../catalog/tracks';
import type { Calculation } from '../../domain/calculation';
import { isReadingStale } from '../../domain/conditions';
import { joinDetails } from '../../domain/numberFormat';
import { formatClockTime, formatDataAge, splitDuration } from '../../domain/time';
import { TRACK_DAY_DURATION_MS, type TrackDay } from '../../domain/trackDay';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Flex';
import { JetBadge } from '../../ui/jetting/JetBadge';
import { StaleChip } from '../../ui/jetting/StaleChip';
import { Numeral } from '../../ui/Numeral';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface CountdownCardProps {
  trackDay: TrackDay;
  calculation: Calculation;
  hasForecast: boolean;
  nowMs: number;
}

export function CountdownCard({ trackDay, calculation, hasForecast, nowMs }: CountdownCardProps): ReactNode {
  const { kart, conditions, result } = calculation;
  const { hours, minutes } = splitDuration(nowMs, Date.parse(trackDay.endsAt));
  return (
    <Card gap={10}>
      <Row justify="space-between" shouldWrap>
        {hasForecast ? (
          <Chip tone="success" icon="station" label="Watching the weather" />
        ) : (
          <Chip tone="warning" icon="warning" label="Not watching the weather" />
        )}
        <Text variant="secondary" color="textMuted">
          Ends {formatClockTime(trackDay.endsAt)}
        </Text>
      </Row>
      <Row justify="space-between">
        <Column accessibilityLabel={`${hours} h ${minutes} min left`}>
          <Row align="flex-end" gap={5}>
            <Numeral size={64} color="text">
              {hours}
            </Numeral>
            <Text color="textMuted" isCompact>
              h
            </Text>
            <Numeral size={64} color="text">
              {String(minutes).padStart(2, '0')}
            </Numeral>
            <Text color="textMuted" isCompact>
              min left
            </Text>
          </Row>
        </Column>
        <JetBadge mainJet={result.mainJet} clip={result.clip} />
      </Row>
      <ProgressBar fraction={(nowMs - Date.parse(trackDay.startedAt)) / TRACK_DAY_DURATION_MS} />
      <Text variant="secondary" color="textMuted">
        {joinDetails([
          kart.profile.name,
          findTrack(conditions.trackId)?.name,
          formatDataAge(conditions.fetchedAt, nowMs),
        ])}
      </Text>
      {isReadingStale(conditions, nowMs) && (
        <Row>
          <StaleChip />
        </Row>
      )}
    </Card>
  );
}
