import type { ReactNode } from 'react';

import type { AirProperties } from '../../domain/air';
import { formatFixed } from '../../domain/numberFormat';
import { type AltitudeUnit, formatMagnitude } from '../../domain/units';
import { Card } from '../Card';
import { Row } from '../Flex';
import { Statistic } from '../Statistic';

interface AirFiguresCardProps {
  air: Pick<AirProperties, 'densityKgM3' | 'densityAltM' | 'relHpPct'>;
  altUnit: AltitudeUnit;
}

export function AirFiguresCard({ air, altUnit }: AirFiguresCardProps): ReactNode {
  return (
    <Card>
      <Row justify="space-between" shouldWrap>
        <Statistic label="Air density" value={formatFixed(air.densityKgM3, 3)} unit="kg/m³" />
        <Statistic label="Density altitude" value={formatMagnitude(air.densityAltM, altUnit)} unit={altUnit} />
        <Statistic label="Relative HP" value={formatFixed(air.relHpPct, 1)} unit="%" />
      </Row>
    </Card>
  );
}
