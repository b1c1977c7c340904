import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SharedJetting } from './SharedJetting';
import { useContainer } from '../../container/ContainerContext';
import { useRuntimeValue } from '../../container/stateHooks';
import type { SnapshotLocator } from '../../contracts/appLinks';
import { decodeSnapshotFragment } from '../../contracts/snapshotFragment';
import { SNAPSHOT_ID_PATTERN } from '../../contracts/snapshotSchema';
import { DAMAGED_LINK_TEXT, SNAPSHOT_NOT_FOUND_TEXT } from '../../domain/snapshot';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';

function HostedSnapshot({ id }: { id: string }): ReactNode {
  const { snapshots } = useContainer().services;
  const isConnected = useRuntimeValue('isConnected');
  const query = useQuery({
    queryKey: ['snapshot', id],
    queryFn: () => snapshots.fetchSnapshot(id),
    enabled: isConnected,
  });

  if (query.data) return <SharedJetting snapshot={query.data} />;
  if (query.data === null) return <EmptyState icon="search" {...SNAPSHOT_NOT_FOUND_TEXT} />;
  if (!isConnected)
    return (
      <EmptyState icon="offline" title="You are offline" message="This jetting opens as soon as you have coverage." />
    );
  if (query.isFetching) return <LoadingState message="Opening the jetting" />;
  return (
    <EmptyState
      icon="cloudAlert"
      title="Could not open the jetting"
      message="Check your connection and try again."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

function LinkedSnapshot({ locator }: { locator: SnapshotLocator }): ReactNode {
  if ('id' in locator && SNAPSHOT_ID_PATTERN.test(locator.id)) return <HostedSnapshot id={locator.id} />;
  const snapshot = 'fragment' in locator ? decodeSnapshotFragment(locator.fragment) : null;
  return snapshot ? <SharedJetting snapshot={snapshot} /> : <EmptyState icon="link" {...DAMAGED_LINK_TEXT} />;
}

export function SharedViewScreen({ route }: StaticScreenProps<{ locator: SnapshotLocator }>): ReactNode {
  return (
    <ScreenLayout header={<BackHeader title="Shared jetting" />}>
      <LinkedSnapshot locator={route.params.locator} />
    </ScreenLayout>
  );
}
