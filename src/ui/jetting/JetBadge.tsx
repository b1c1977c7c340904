import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '../Flex';
import { Numeral } from '../Numeral';
import { Text } from '../Text';
import { RADIUS, useColors } from '../theme';

interface JetBadgeProps {
  mainJet: number | null;
  clip?: number;
  isMuted?: boolean;
}

export function JetBadge({ mainJet, clip, isMuted = mainJet === null }: JetBadgeProps): ReactNode {
  const colors = useColors();
  return (
    <Column align="center" gap={3}>
      <View
        style={{
          width: 58,
          height: 44,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: RADIUS.control,
          backgroundColor: isMuted ? colors.surfaceMuted : colors.accent,
        }}
      >
        <Numeral size={28} color={isMuted ? 'text' : 'onAccent'}>
          {mainJet ?? '–'}
        </Numeral>
      </View>
      {clip !== undefined && (
        <Text variant="caption" color="textMuted" isCompact>
          Clip {clip}
        </Text>
      )}
    </Column>
  );
}
