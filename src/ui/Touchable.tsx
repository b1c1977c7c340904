import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled target of at least 44 pt that shows its pressed and disabled states. */
export function Touchable({ accessibilityLabel, style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      style={({ pressed }) => [
        { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.6 },
        pressableProps.disabled && !pressableProps['aria-busy'] && { opacity: 0.4 },
      ]}
      {...pressableProps}
    />
  );
}
