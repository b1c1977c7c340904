import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { HapticContext } from './HapticContext';
import { Icon } from './Icon';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch for gloved hands: the system's is 31 pt high. */
export function Toggle({ accessibilityLabel, isOn, onChange }: ToggleProps): ReactNode {
  const colors = useColors();
  const playHaptic = use(HapticContext);
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={accessibilityLabel}
      onPress={() => {
        playHaptic();
        onChange(!isOn);
      }}
    >
      <View
        style={{
          width: 60,
          padding: 3,
          borderRadius: 18,
          alignItems: isOn ? 'flex-end' : 'flex-start',
          backgroundColor: isOn ? colors.text : colors.border,
        }}
      >
        <View style={{ padding: 6, borderRadius: 15, backgroundColor: colors.surface }}>
          <Icon name={isOn ? 'check' : 'close'} size={18} color={isOn ? 'text' : 'textMuted'} />
        </View>
      </View>
    </Touchable>
  );
}
