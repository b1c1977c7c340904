import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useContainer } from '../../container/ContainerContext';
import { useShowDialog } from '../../ui/Dialog';

const DATA_NAMES_BY_KEY_PREFIX: Record<string, string> = {
  runs: 'your logbook',
  profiles: 'your karts',
  weather: 'the last weather',
  trackDay: 'the track day',
};

function describeKeys(keys: readonly string[]): string {
  const names = keys.map((key) => DATA_NAMES_BY_KEY_PREFIX[key.split(':')[0] ?? key] ?? 'your settings');
  return [...new Set(names)].join(' and ');
}

/** Reports unreadable stored values and failed writes, on whichever screen is open. */
export function useStorageProblemDialogs(): void {
  const { persistence } = useContainer().stores;
  const showDialog = useShowDialog();
  const unreadableText = useStore(persistence.problems, ({ unreadableKeys }) => describeKeys(unreadableKeys));
  const unsavedText = useStore(persistence.problems, ({ unsavedKeys }) => describeKeys(unsavedKeys));

  useEffect(() => {
    if (unreadableText === '') return;
    showDialog({
      title: `Could not read part of ${unreadableText}`,
      message: 'That part has been kept aside on this device. Everything else is as you left it.',
      actions: [{ label: 'OK', variant: 'primary', onPress: () => void persistence.acknowledgeUnreadableKeys() }],
    });
  }, [persistence, showDialog, unreadableText]);

  useEffect(() => {
    function showUnsavedDialog(): void {
      if (persistence.problems.getState().unsavedKeys.length === 0) return;
      showDialog({
        title: 'Could not save',
        message: `Changes to ${unsavedText} are not stored yet. Keep Pitjet open, free up some space on this device, then try again.`,
        actions: [
          {
            label: 'Try again',
            variant: 'primary',
            onPress: () => void persistence.retryFailedWrites().then(showUnsavedDialog),
          },
          { label: 'Later', variant: 'secondary' },
        ],
      });
    }
    showUnsavedDialog();
  }, [persistence, showDialog, unsavedText]);
}
