import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';

export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={{ borderRadius: 4, backgroundColor: colors.surfaceMuted }}>
      <View
        style={{
          width: `${Math.max(0, fraction) * 100}%`,
          minWidth: 8,
          height: 8,
          borderRadius: 4,
          backgroundColor: colors.text,
        }}
      />
    </View>
  );
}
