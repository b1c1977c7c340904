import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFullBrightness } from './useFullBrightness';
import { useActiveProfile, useCalculation, useWeather, useRuns } from '../../container/stateHooks';
import { useNowMs } from '../../container/useNowMs';
import type { Calculation } from '../../domain/calculation';
import { isReadingStale } from '../../domain/conditions';
import { compareWithFittedSetup } from '../../domain/fittedSetup';
import { describeRicherForecast } from '../../domain/forecast';
import { describeThinAir } from '../../domain/jettingNotes';
import { formatSignedPct } from '../../domain/numberFormat';
import { formatDuration } from '../../domain/time';
import { FullScreenLayout } from '../../layouts/FullScreenLayout';
import { Divider } from '../../ui/Divider';
import { Column, Row } from '../../ui/Flex';
import { NeedleDiagram } from '../../ui/jetting/NeedleDiagram';
import { StaleChip } from '../../ui/jetting/StaleChip';
import { Numeral } from '../../ui/Numeral';
import { Text } from '../../ui/Text';

function TrackModeDisplay({ calculation, onExit }: { calculation: Calculation; onExit: () => void }): ReactNode {
  const nowMs = useNowMs();
  const { width, height } = useWindowDimensions();
  const comparison = compareWithFittedSetup(calculation, useRuns());
  const { kart, conditions, result } = calculation;
  const forecastText = describeRicherForecast(calculation, useWeather().hourly, nowMs);
  const warningText = [forecastText, describeThinAir(calculation)].filter(Boolean).join('\n');
  const densityText = comparison && formatSignedPct(comparison.densityChangePct, 1);
  const densityCaption = comparison ? 'density since fitted' : 'No fitted setup yet';
  const ageText = formatDuration(Date.parse(conditions.fetchedAt), nowMs);
  const mainJetSize = Math.min(width * 0.6, height * (warningText ? 0.22 : 0.27));
  const summary = [
    `Main jet ${result.mainJet}`,
    `clip ${result.clip}`,
    warningText,
    densityText,
    densityCaption,
    `${ageText} old`,
    'exit Track mode',
  ];

  return (
    <FullScreenLayout accessibilityLabel={summary.filter(Boolean).join(', ')} onPress={onExit}>
      <Column align="center" gap={mainJetSize * 0.08}>
        <Text variant="displayLabel" color="ink" isCompact>
          Main jet
        </Text>
        <Numeral size={mainJetSize} color="ink">
          {result.mainJet}
        </Numeral>
        {warningText !== '' && (
          <Text variant="heading" color="ink" align="center">
            {warningText}
          </Text>
        )}
      </Column>
      <Divider color="ink" thickness={3} />
      <Row justify="center" gap={48}>
        <Column align="center" gap={mainJetSize * 0.06}>
          <Text variant="displayLabel" color="ink" isCompact>
            Clip
          </Text>
          <Numeral size={mainJetSize * 0.8} color="ink">
            {result.clip}
          </Numeral>
        </Column>
        <NeedleDiagram clip={result.clip} height={mainJetSize * 0.88} color="ink" />
      </Row>
      <Divider color="ink" thickness={3} />
      <Row justify="space-between" align="flex-start">
        <Column shouldFill>
          <Numeral size={42} color="ink">
            {densityText ?? '–'}
          </Numeral>
          <Text color="ink">{densityCaption}</Text>
        </Column>
        <Column align="flex-end">
          <Numeral size={42} color="ink">
            {ageText}
          </Numeral>
          <Text color="ink">old</Text>
        </Column>
      </Row>
      <Column align="center" gap={6}>
        {isReadingStale(conditions, nowMs) && <StaleChip />}
        <Text color="textMuted" align="center">
          {kart.profile.name} · Tap to exit
        </Text>
      </Column>
    </FullScreenLayout>
  );
}

export function TrackModeScreen(): ReactNode {
  const navigation = useNavigation();
  const calculation = useCalculation(useActiveProfile());
  const exitTrackMode = (): void => navigation.goBack();
  useFullBrightness();

  if (calculation) return <TrackModeDisplay calculation={calculation} onExit={exitTrackMode} />;
  return (
    <FullScreenLayout accessibilityLabel="Exit Track mode" onPress={exitTrackMode}>
      <Text color="ink" align="center">
        This kart was deleted on another device. Tap to exit.
      </Text>
    </FullScreenLayout>
  );
}
