import type { ReactNode } from 'react';

import { formatLapTime } from '../../domain/lapTime';
import { formatCount, joinDetails } from '../../domain/numberFormat';
import { getRunSetting, RATING_FIELDS, type Run } from '../../domain/run';
import { formatDensity, formatQuantity, type TemperatureUnit } from '../../domain/units';
import { Chip } from '../Chip';
import { Column, Row } from '../Flex';
import { Text } from '../Text';
import { SPACING } from '../theme';
import { Touchable } from '../Touchable';
import { JetBadge } from './JetBadge';
import { RATING_STYLES } from './ratingStyles';

interface RunRowProps {
  run: Run;
  title: string;
  tempUnit: TemperatureUnit;
  onPress: () => void;
}

export function RunRow({ run, title, tempUnit, onPress }: RunRowProps): ReactNode {
  const isFitted = run.fittedMainJet !== null;
  const { mainJet, clip } = getRunSetting(run);
  const bestLap = run.bestLapMs === null ? null : formatLapTime(run.bestLapMs);
  const ratingChips = RATING_FIELDS.flatMap(({ name, label }) => {
    const rating = run[name];
    return rating ? [{ label: `${label} ${rating}`, tone: RATING_STYLES[rating].tone }] : [];
  });
  const summary = [
    title,
    `${isFitted ? 'fitted' : 'calculated'} jet ${mainJet}`,
    `clip ${clip}`,
    ...ratingChips.map(({ label }) => label),
    bestLap && `best lap ${bestLap}`,
  ];

  return (
    <Touchable
      accessibilityLabel={summary.filter(Boolean).join(', ')}
      onPress={onPress}
      style={{ paddingVertical: SPACING.gap }}
    >
      <Row align="flex-start" gap={SPACING.gap}>
        <JetBadge mainJet={mainJet} clip={clip} isMuted={!isFitted} />
        <Column shouldFill gap={5}>
          <Row align="flex-start">
            <Column shouldFill>
              <Text variant="bodyStrong" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="caption" color="textMuted">
                {joinDetails([formatQuantity(run.conditions.tempC, tempUnit), formatDensity(run.result.densityKgM3)])}
              </Text>
            </Column>
            <Column align="flex-end">
              {bestLap !== null && (
                <Text variant="heading" isCompact>
                  {bestLap}
                </Text>
              )}
              {run.laps !== null && (
                <Text variant="caption" color="textMuted" isCompact>
                  {formatCount(run.laps, 'lap')}
                </Text>
              )}
            </Column>
          </Row>
          <Row gap={5} shouldWrap>
            {ratingChips.map((chip) => (
              <Chip key={chip.label} {...chip} />
            ))}
            {ratingChips.length === 0 && <Chip tone="neutral" label="Not rated" />}
            {!isFitted && <Chip tone="neutral" label="No fitted jet" />}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
