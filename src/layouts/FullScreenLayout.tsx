import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_STYLE } from './contentStyle';
import { SPACING, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface FullScreenLayoutProps {
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

/** A pure black or white screen that is one large button. */
export function FullScreenLayout({ accessibilityLabel, onPress, children }: FullScreenLayoutProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ backgroundColor: colors.paper }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <Touchable
        accessibilityLabel={accessibilityLabel}
        onPress={onPress}
        style={[
          CONTENT_STYLE,
          {
            flexGrow: 1,
            maxWidth: '100%',
            justifyContent: 'space-between',
            paddingHorizontal: 24,
            paddingTop: insets.top + SPACING.screen,
            paddingBottom: insets.bottom + SPACING.gap,
          },
        ]}
      >
        {children}
      </Touchable>
    </ScrollView>
  );
}
