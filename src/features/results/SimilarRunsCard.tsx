import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, type ReactNode } from 'react';

import { findTrack } from '../../catalog/tracks';
import { useSettings } from '../../container/stateHooks';
import type { Calculation } from '../../domain/calculation';
import { findRunsInSimilarAir } from '../../domain/learning';
import { joinDetails } from '../../domain/numberFormat';
import type { FittedRun } from '../../domain/run';
import { formatDay } from '../../domain/time';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { RunRow } from '../../ui/jetting/RunRow';
import { Text } from '../../ui/Text';

interface SimilarRunsCardProps {
  calculation: Calculation;
  runs: readonly FittedRun[];
  nowMs: number;
}

export const SimilarRunsCard = memo(function SimilarRunsCard({
  calculation,
  runs,
  nowMs,
}: SimilarRunsCardProps): ReactNode {
  const navigation = useNavigation();
  const { tempUnit } = useSettings();
  const similarRuns = findRunsInSimilarAir(runs, calculation.air.densityKgM3, calculation.conditions.trackId);
  if (similarRuns.length === 0) return null;

  return (
    <Card title="In air like this" gap={0}>
      <Text variant="secondary" color="textMuted">
        {'What you ran within 1\u00A0% of today’s air density.'}
      </Text>
      {similarRuns.map((run, index) => (
        <Fragment key={run.id}>
          {index > 0 && <Divider />}
          <RunRow
            run={run}
            title={joinDetails([formatDay(run.createdAt, nowMs), findTrack(run.conditions.trackId)?.name])}
            tempUnit={tempUnit}
            onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
          />
        </Fragment>
      ))}
    </Card>
  );
});
