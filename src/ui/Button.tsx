import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type ColorName, RADIUS, useColors } from './theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'background', background: 'text' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  destructive: { foreground: 'danger', background: 'surfaceMuted' },
  onPlate: { foreground: 'accent', background: 'onAccent' },
} satisfies Record<string, Record<string, ColorName>>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a row with its siblings. */
  shouldGrow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isBusy,
  shouldGrow,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], shouldGrow && styles.growing, { backgroundColor: colors[background] }]}
    >
      {isBusy ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon name={icon} color={foreground} />}
      <Text variant={size === 'small' ? 'secondaryStrong' : 'button'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    maxWidth: '100%',
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  regular: { minHeight: 52, paddingHorizontal: 24 },
  small: { paddingHorizontal: 14 },
  growing: { flexGrow: 1, minWidth: '44%', paddingHorizontal: 12 },
});
