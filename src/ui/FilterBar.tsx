import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from './Text';
import { RADIUS, useColors } from './theme';
import { Touchable } from './Touchable';

interface FilterBarProps {
  options: readonly { value: string | null; label: string }[];
  value: string | null;
  onChange: (value: string | null) => void;
}

/** A horizontally scrolling choice, for any number of options. */
export function FilterBar({ options, value, onChange }: FilterBarProps): ReactNode {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 8 }}
      style={{ marginVertical: -4 }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
          >
            <View
              style={{
                maxWidth: 220,
                paddingHorizontal: 14,
                paddingVertical: 8,
                borderRadius: RADIUS.control,
                backgroundColor: isSelected ? colors.text : colors.surfaceMuted,
              }}
            >
              <Text variant="secondaryStrong" color={isSelected ? 'background' : 'text'} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
