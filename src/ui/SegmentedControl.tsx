import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { HapticContext } from './HapticContext';
import { Text } from './Text';
import { type ColorName, RADIUS, useColors } from './theme';
import { Touchable } from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  selectedColor?: ColorName;
}

export interface SegmentedControlProps<Value> {
  /** Precedes each option's label for VoiceOver: "Temperature, °C". */
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const playHaptic = use(HapticContext);
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${accessibilityLabel}, ${option.label}`}
            onPress={() => {
              playHaptic();
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors[option.selectedColor ?? 'text'] }]}>
              <Text
                variant={isSelected ? 'secondaryStrong' : 'secondary'}
                color={isSelected ? 'background' : 'textMuted'}
                isCompact
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: 3, borderRadius: RADIUS.control },
  target: { flex: 1, paddingVertical: 3 },
  segment: { minHeight: 38, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control - 3 },
});
