import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Column } from './Flex';
import { Text } from './Text';
import { SPACING, useColors } from './theme';

export function LoadingState({ message }: { message: string }): ReactNode {
  const colors = useColors();
  return (
    <Column shouldFill align="center" justify="center" gap={SPACING.gap}>
      <ActivityIndicator size="large" color={colors.textMuted} />
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}
