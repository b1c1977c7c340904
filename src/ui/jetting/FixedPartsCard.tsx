import type { ReactNode } from 'react';

import { type FixedParts, listFixedParts } from '../../domain/engine';
import { Card } from '../Card';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Statistic } from '../Statistic';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

interface FixedPartsCardProps {
  parts: FixedParts;
  /** Shows "Check your sheet", for parts that nobody has confirmed. */
  onCheckSheet?: () => void;
}

export function FixedPartsCard({ parts, onCheckSheet }: FixedPartsCardProps): ReactNode {
  return (
    <Card gap={8}>
      <Row justify="space-between" shouldWrap>
        <Row gap={6}>
          <Icon name="lock" size={14} color="textMuted" />
          <Text variant="label" color="textMuted" role="heading" isCompact>
            Set by homologation
          </Text>
        </Row>
        {onCheckSheet && <TextButton label="Check your sheet" color="warning" onPress={onCheckSheet} />}
      </Row>
      <Row justify="space-between" shouldWrap>
        {listFixedParts(parts).map((part) => (
          <Statistic key={part.label} {...part} />
        ))}
      </Row>
    </Card>
  );
}
