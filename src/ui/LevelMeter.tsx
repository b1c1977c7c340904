import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './Flex';
import { type ColorName, useColors } from './theme';

/** `segmentCount` bars, of which the first `level` have `color`. */
export function LevelMeter({
  level,
  segmentCount,
  color,
}: {
  level: number;
  segmentCount: number;
  color: ColorName;
}): ReactNode {
  const colors = useColors();
  return (
    <Row gap={3}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 6,
            borderRadius: 3,
            backgroundColor: colors[index < level ? color : 'surfaceMuted'],
          }}
        />
      ))}
    </Row>
  );
}
