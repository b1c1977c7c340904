import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <View style={{ marginTop: 6, marginBottom: -3, paddingHorizontal: 4 }}>
      <Text variant="label" color="textMuted" role="heading">
        {children}
      </Text>
    </View>
  );
}
