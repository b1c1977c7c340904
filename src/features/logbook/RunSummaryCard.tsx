import type { ReactNode } from 'react';

import { findTrack } from '../../catalog/tracks';
import { useSettings } from '../../container/stateHooks';
import { describeAdjustments } from '../../domain/adjustments';
import { formatReading } from '../../domain/conditions';
import { formatFixedParts } from '../../domain/engine';
import { joinDetails } from '../../domain/numberFormat';
import type { Run } from '../../domain/run';
import { formatDensity } from '../../domain/units';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Flex';
import { JetBadge } from '../../ui/jetting/JetBadge';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

export function RunSummaryCard({ run: { setup, conditions, result } }: { run: Run }): ReactNode {
  const units = useSettings();
  const lines = [
    formatReading(conditions, units),
    joinDetails([findTrack(conditions.trackId)?.name, formatDensity(result.densityKgM3)]),
    joinDetails([setup.homologationCode, setup.fuelLabel, describeAdjustments(setup)]),
    formatFixedParts(result),
  ];
  return (
    <Card>
      <Row gap={SPACING.gap} align="flex-start">
        <JetBadge mainJet={result.mainJet} clip={result.clip} />
        <Column shouldFill>
          <Text variant="bodyStrong">Calculated for {setup.profileName}</Text>
          <Text variant="caption" color="textMuted">
            {lines.join('\n')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
