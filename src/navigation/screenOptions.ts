import type { StackNavigationOptions } from '@react-navigation/stack';

/** Without an explicit `presentation`, a screen that replaces a sheet opens as a modal. */
export const STACK_OPTIONS: StackNavigationOptions = {
  presentation: 'card',
  headerShown: false,
  cardStyle: { flex: 1 },
};

/** `SheetLayout` draws its own backdrop and animation. */
export const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
};
