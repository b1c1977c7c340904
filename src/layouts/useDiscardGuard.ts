import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useShowDialog } from '../ui/Dialog';

/** Asks before the screen is left while `hasUnsavedChanges`. Returns a function that lifts the guard after a save. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  message = 'What you changed here has not been saved.',
): () => void {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const isLiftedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLiftedRef.current) return navigation.dispatch(data.action);
    showDialog({
      title: 'Discard your changes?',
      message,
      actions: [
        { label: 'Keep editing', variant: 'primary' },
        { label: 'Discard', variant: 'destructive', onPress: () => navigation.dispatch(data.action) },
      ],
    });
  });

  return () => {
    isLiftedRef.current = true;
  };
}
