import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_STYLE } from './contentStyle';
import { SPACING, useColors } from '../ui/theme';

interface ScreenLayoutProps extends Pick<
  ScrollViewProps,
  'onScroll' | 'maintainVisibleContentPosition' | 'refreshControl'
> {
  header?: ReactNode;
  /** Stays below the content, above the home indicator. */
  footer?: ReactNode;
  /** Set when `children` is a virtualized list, which scrolls by itself. */
  hasOwnScrolling?: boolean;
  /** Keeps the focused field above the keyboard. Off otherwise, because iOS would also scroll a covered screen. */
  hasTextFields?: boolean;
  children: ReactNode;
}

/** Owns the safe areas, the maximum width, scrolling and keyboard avoidance of a screen. */
export function ScreenLayout({
  header,
  footer,
  hasOwnScrolling,
  hasTextFields,
  children,
  ...scrollProps
}: ScreenLayoutProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // Undefined in the error boundary, which is outside the navigator.
  const navigation = use(NavigationContext);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const contentBottomInset = footer || isAboveTabBar ? 0 : insets.bottom;

  return (
    <View
      onAccessibilityEscape={() => navigation?.canGoBack() && navigation.goBack()}
      style={{ flex: 1, paddingTop: Math.max(insets.top, SPACING.gap), backgroundColor: colors.background }}
    >
      <View style={[CONTENT_STYLE, { paddingBottom: 8 }]}>{header}</View>
      {hasOwnScrolling ? (
        <View style={[CONTENT_STYLE, { flex: 1 }]}>{children}</View>
      ) : (
        <ScrollView
          automaticallyAdjustKeyboardInsets={hasTextFields}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          contentContainerStyle={[CONTENT_STYLE, { flexGrow: 1, paddingBottom: contentBottomInset + SPACING.screen }]}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[CONTENT_STYLE, { gap: 8, paddingTop: 10, paddingBottom: Math.max(insets.bottom, SPACING.gap) }]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}
