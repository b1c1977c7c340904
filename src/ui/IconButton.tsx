import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { type ColorName, MIN_TARGET_SIZE, RADIUS, useColors } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: 'header' | 'card' | 'stepper';
  color?: ColorName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'header',
  color = 'text',
  isDisabled,
  isBusy,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={{
        alignItems: 'center',
        borderRadius: variant === 'stepper' ? RADIUS.control : MIN_TARGET_SIZE / 2,
        backgroundColor: variant === 'header' ? colors.surface : colors.surfaceMuted,
      }}
    >
      {isBusy ? <ActivityIndicator color={colors.text} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
}
