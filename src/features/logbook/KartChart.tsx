import type { ReactNode } from 'react';

import { resolveKart } from '../../catalog/resolveKart';
import { selectComparableRuns } from '../../domain/learning';
import type { EngineProfile } from '../../domain/profile';
import type { Run } from '../../domain/run';
import { JetAirCard } from '../../ui/charts/JetAirCard';

const MIN_POINT_COUNT = 2;
const MAX_POINT_COUNT = 40;

export function KartChart({ profile, runs }: { profile: EngineProfile; runs: readonly Run[] }): ReactNode {
  const kart = resolveKart(profile);
  const chartRuns = selectComparableRuns(runs, kart).slice(0, MAX_POINT_COUNT);
  return (
    chartRuns.length >= MIN_POINT_COUNT && (
      <JetAirCard kartName={profile.name} runs={chartRuns} parameters={kart.parameters} />
    )
  );
}
