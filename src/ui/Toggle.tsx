import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { THEME_COLORS, useColors } from './theme';

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ accessibilityLabel, isOn, onChange }: ToggleProps): ReactNode {
  const colors = useColors();
  return (
    <Switch
      aria-label={accessibilityLabel}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ true: THEME_COLORS.light.success, false: colors.border }}
      style={{ alignSelf: 'center' }}
    />
  );
}
