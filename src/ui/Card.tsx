import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './Flex';
import { Text } from './Text';
import { RADIUS, SPACING, useColors } from './theme';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Shown opposite `title`. */
  detail?: string;
  gap?: number;
}

export function Card({ children, title, detail, gap = SPACING.gap }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={{
        gap,
        padding: SPACING.card,
        paddingVertical: 12,
        borderRadius: RADIUS.card,
        backgroundColor: colors.surface,
      }}
    >
      {title !== undefined && (
        <Row justify="space-between" shouldWrap>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="secondary" color="textMuted">
              {detail}
            </Text>
          )}
        </Row>
      )}
      {children}
    </View>
  );
}
