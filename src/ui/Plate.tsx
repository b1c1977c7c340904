import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ColorSchemeContext, RADIUS, SPACING, THEME_COLORS } from './theme';

/** The yellow card that holds a screen's answer. Its content has the light colours in both themes. */
export function Plate({ children }: { children: ReactNode }): ReactNode {
  return (
    <ColorSchemeContext value="light">
      <View
        style={{
          gap: SPACING.gap,
          paddingHorizontal: 20,
          paddingVertical: 16,
          borderRadius: RADIUS.plate,
          backgroundColor: THEME_COLORS.light.accent,
        }}
      >
        {children}
      </View>
    </ColorSchemeContext>
  );
}
