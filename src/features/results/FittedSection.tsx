import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useContainer } from '../../container/ContainerContext';
import { useAreRunsLoaded, useRuns } from '../../container/stateHooks';
import type { Calculation } from '../../domain/calculation';
import {
  compareWithFittedSetup,
  describeFittedChange,
  type FittedComparison,
  isAwaitingRating,
} from '../../domain/fittedSetup';
import { joinDetails } from '../../domain/numberFormat';
import { formatTimePhrase } from '../../domain/time';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Flex';
import { Text } from '../../ui/Text';
import { saveRun } from '../../workflows/saveRun';

function describeFittedRun({ run }: FittedComparison, nowMs: number): string {
  const setting = joinDetails([String(run.fittedMainJet), run.fittedClip !== null && `clip ${run.fittedClip}`]);
  return `${setting} fitted ${formatTimePhrase(run.createdAt, nowMs)}`;
}

function describeLeanPart({ run, mainJetChange }: FittedComparison): string {
  return `Your fitted ${mainJetChange > 0 ? run.fittedMainJet : `clip ${run.fittedClip}`} is now too lean`;
}

export function FittedSection({ calculation, nowMs }: { calculation: Calculation; nowMs: number }): ReactNode {
  const navigation = useNavigation();
  const container = useContainer();
  const comparison = compareWithFittedSetup(calculation, useRuns());
  const emptyTitle = useAreRunsLoaded() ? 'No fitted setup yet' : 'Reading the logbook…';

  function saveFittedRun(): void {
    container.services.haptics.playLightImpact();
    saveRun(container, calculation, calculation.result);
  }

  return (
    <>
      {comparison?.isTooLean && (
        <Banner isProminent tone="danger" icon="warning" title={describeLeanPart(comparison)} />
      )}
      <Row justify="space-between" gap={4} shouldWrap>
        <Column>
          <Text variant="bodyStrong">
            {comparison ? describeFittedChange(comparison, calculation.result.clip) : emptyTitle}
          </Text>
          {comparison && <Text variant="caption">{describeFittedRun(comparison, nowMs)}</Text>}
        </Column>
        {comparison && isAwaitingRating(comparison, nowMs) ? (
          <Button
            label="Rate this run"
            variant="onPlate"
            size="small"
            onPress={() => navigation.navigate('RunDetail', { runId: comparison.run.id })}
          />
        ) : (
          <Button label="I fitted this" icon="check" variant="onPlate" size="small" onPress={saveFittedRun} />
        )}
      </Row>
    </>
  );
}
