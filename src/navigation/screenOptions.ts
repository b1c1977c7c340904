import type { StackNavigationOptions } from '@react-navigation/stack';

export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** `SheetLayout` draws its own backdrop and animation. */
export const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
};
