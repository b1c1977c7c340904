import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MAX_CONTENT_WIDTH, RADIUS, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface TabBarProps extends BottomTabBarProps {
  /** In the order of the navigator's routes. */
  tabs: readonly { name: string; label: string; icon: IconName }[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={{
        paddingBottom: Math.max(insets.bottom - 6, 4),
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
      }}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }, index) => {
          const isSelected = index === state.index;
          return (
            // iOS has no trait for the role "tab", so each tab is a button that says what it is.
            <Touchable
              key={name}
              aria-selected={isSelected}
              accessibilityLabel={`${label} tab`}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && { backgroundColor: colors.accent }]}>
                <Icon name={icon} size={22} color={isSelected ? 'onAccent' : 'textMuted'} />
              </View>
              <Text variant="tab" color={isSelected ? 'text' : 'textMuted'} isCompact>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: 6 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6 },
  indicator: { width: 52, height: 31, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
