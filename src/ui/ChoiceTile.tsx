import { type ReactNode, use } from 'react';

import type { Action } from './Button';
import { HapticContext } from './HapticContext';
import { Text } from './Text';
import { RADIUS, useColors } from './theme';
import { Touchable } from './Touchable';

interface ChoiceTileProps extends Action {
  /** A radio tile is as wide as its label; checkbox tiles have equal widths. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function ChoiceTile({ label, onPress, role, isSelected }: ChoiceTileProps): ReactNode {
  const colors = useColors();
  const playHaptic = use(HapticContext);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      style={{
        flexGrow: 1,
        flexBasis: role === 'checkbox' ? 0 : 'auto',
        minHeight: 48,
        alignItems: 'center',
        paddingHorizontal: 6,
        borderRadius: RADIUS.control,
        borderWidth: 2,
        borderColor: isSelected ? colors.text : colors.surface,
        backgroundColor: isSelected ? colors.accent : colors.surface,
      }}
    >
      <Text variant="heading" color={isSelected ? 'onAccent' : 'text'} isCompact>
        {label}
      </Text>
    </Touchable>
  );
}
