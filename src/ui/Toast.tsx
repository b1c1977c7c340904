import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Text } from './Text';
import { RADIUS, SPACING, useColors } from './theme';

export function showToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ text1: message });
}

function ToastMessage({ message }: { message: string }): ReactNode {
  const colors = useColors();
  return (
    <View
      role="alert"
      style={{
        maxWidth: 420,
        marginHorizontal: SPACING.screen,
        paddingHorizontal: 18,
        paddingVertical: 12,
        borderRadius: RADIUS.button,
        backgroundColor: colors.text,
      }}
    >
      <Text variant="secondaryStrong" color="background" align="center">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { notice: ({ text1 }) => (text1 ? <ToastMessage message={text1} /> : null) };

export function ToastHost(): ReactNode {
  return <Toast type="notice" config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}
