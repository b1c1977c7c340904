import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useContainer } from '../../container/ContainerContext';
import { useRuntimeValue } from '../../container/stateHooks';
import type { SyncStatus } from '../../stores/runtimeState';
import { Banner } from '../../ui/Banner';
import { useShowDialog } from '../../ui/Dialog';
import { Row } from '../../ui/Flex';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const SYNC_LABELS: Partial<Record<SyncStatus, { icon: IconName; label: string }>> = {
  synced: { icon: 'cloudSynced', label: 'Synced' },
  syncing: { icon: 'cloudWaiting', label: 'Syncing' },
  waiting: { icon: 'cloudWaiting', label: 'Waiting to sync' },
};

const SYNC_PROBLEMS: Partial<Record<SyncStatus, { title: string; message: string }>> = {
  noAccount: {
    title: 'Not signed in to iCloud',
    message: 'Your runs stay on this device. Sign in with the Settings app to sync them.',
  },
  full: { title: 'iCloud is full', message: 'Your runs stay on this device. Free up iCloud storage to sync them.' },
  needsUpdate: {
    title: 'Update Pitjet to see everything',
    message: 'Another device saved runs or karts with a newer version.',
  },
  accountChanged: {
    title: 'Another iCloud account is signed in',
    message: 'Sync is paused. Tap to upload this logbook to that account.',
  },
  zoneDeleted: {
    title: 'Pitjet’s data was removed from iCloud',
    message: 'Sync is paused. Tap to upload this logbook again.',
  },
};

export function SyncStatusLabel(): ReactNode {
  const { icon, label } = SYNC_LABELS[useRuntimeValue('syncStatus')] ?? { icon: 'cloudOff', label: 'Not synced' };
  return (
    <Row gap={5}>
      <Icon name={icon} size={17} color="textMuted" />
      <Text variant="secondary" color="textMuted" isCompact>
        {label}
      </Text>
    </Row>
  );
}

/** Explains why runs are not stored on this device or in iCloud. Renders nothing when they are. */
export function SyncProblemBanner(): ReactNode {
  const { stores, resumeSync } = useContainer();
  const showDialog = useShowDialog();
  const status = useRuntimeValue('syncStatus');
  const hasUnsavedChanges = useStore(stores.persistence.problems, ({ unsavedKeys }) => unsavedKeys.length > 0);

  function confirmUpload(): void {
    showDialog({
      title: 'Upload to iCloud?',
      message: 'All runs and karts on this device go to the iCloud account that is signed in now.',
      actions: [
        { label: 'Upload', variant: 'primary', onPress: () => void resumeSync() },
        { label: 'Not now', variant: 'secondary' },
      ],
    });
  }

  if (hasUnsavedChanges) {
    return (
      <Banner
        tone="danger"
        icon="warning"
        title="Some changes are not saved"
        message="Free up some space on this device, then tap to try again."
        onPress={() => void stores.persistence.retryFailedWrites()}
      />
    );
  }
  const problem = SYNC_PROBLEMS[status];
  const isPaused = status === 'accountChanged' || status === 'zoneDeleted';
  return (
    problem && <Banner tone="warning" icon="cloudAlert" {...problem} onPress={isPaused ? confirmUpload : undefined} />
  );
}
