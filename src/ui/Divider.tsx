import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, useColors } from './theme';

export function Divider({ color = 'border', thickness = 1 }: { color?: ColorName; thickness?: number }): ReactNode {
  return <View style={{ height: thickness, alignSelf: 'stretch', backgroundColor: useColors()[color] }} />;
}
