import type { ReactNode } from 'react';

import { Column, Row } from './Flex';
import { Text } from './Text';
import { joinUnit } from '../domain/numberFormat';

export function Statistic({ label, value, unit = '' }: { label: string; value: string; unit?: string }): ReactNode {
  return (
    <Column accessibilityLabel={`${label} ${joinUnit(value, unit)}`}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row gap={4} align="baseline">
        <Text variant="statistic">{value}</Text>
        {unit !== '' && (
          <Text variant="caption" color="textMuted">
            {unit}
          </Text>
        )}
      </Row>
    </Column>
  );
}
