import type { ReactNode } from 'react';

import type { Adjustments } from '../../domain/adjustments';
import type { Calculation } from '../../domain/calculation';
import { formatFixed } from '../../domain/numberFormat';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Flex';
import { AdjustmentSlider } from '../../ui/jetting/AdjustmentSlider';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';

interface AdjustmentCardProps {
  calculation: Calculation;
  onPreview: (adjustments: Adjustments) => void;
  onCommit: (adjustments: Adjustments) => void;
}

export function AdjustmentCard({ calculation, ...handlers }: AdjustmentCardProps): ReactNode {
  const { profile } = calculation.kart;
  return (
    <Card title="Fine adjustment" detail={`Exact jet ${formatFixed(calculation.result.unroundedMainJet, 1)}`}>
      <AdjustmentSlider name="highAdjPct" valuePct={profile.highAdjPct} {...handlers} />
      <AdjustmentSlider name="midAdjPct" valuePct={profile.midAdjPct} {...handlers} />
      <Row justify="space-between">
        <Text variant="caption" color="textMuted">
          Leaner
        </Text>
        <TextButton
          label="Reset"
          isDisabled={profile.highAdjPct === 0 && profile.midAdjPct === 0}
          onPress={() => handlers.onCommit({ highAdjPct: 0, midAdjPct: 0 })}
        />
        <Text variant="caption" color="textMuted">
          Richer
        </Text>
      </Row>
    </Card>
  );
}
