import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../Button';
import { Text } from '../Text';
import { RADIUS, useColors } from '../theme';
import { Touchable } from '../Touchable';

/** The ± key that the iOS number pads lack. */
export function SignButton({ label, onPress }: Action): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={{ alignItems: 'center', marginLeft: -3, marginRight: -9 }}
    >
      <View
        style={{
          width: 32,
          height: 32,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: RADIUS.chip,
          backgroundColor: colors.surfaceMuted,
        }}
      >
        <Text variant="button" isCompact>
          ±
        </Text>
      </View>
    </Touchable>
  );
}
