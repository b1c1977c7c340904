import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';

import { groupRuns } from './groupRuns';
import { KartChart } from './KartChart';
import { LogbookRow } from './LogbookRow';
import { SyncProblemBanner, SyncStatusLabel } from './SyncStatus';
import { useKartFilter } from './useKartFilter';
import { useContainer } from '../../container/ContainerContext';
import { useActiveProfile, useAreRunsLoaded, useProfiles } from '../../container/stateHooks';
import { useNowMs } from '../../container/useNowMs';
import { TabHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { EmptyState } from '../../ui/EmptyState';
import { FilterBar } from '../../ui/FilterBar';
import { Column } from '../../ui/Flex';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/Toast';
import { exportLogbook } from '../../workflows/exportLogbook';

export function LogbookScreen(): ReactNode {
  const navigation = useNavigation();
  const container = useContainer();
  const nowMs = useNowMs();
  const isLoaded = useAreRunsLoaded();
  const { karts, profileId, setProfileId, filteredRuns } = useKartFilter();
  const activeProfileId = useActiveProfile()?.id;
  const chartProfile = useProfiles().find(({ id }) => id === (profileId ?? activeProfileId));
  const items = useMemo(() => groupRuns(filteredRuns), [filteredRuns]);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshLogbook(): Promise<void> {
    setIsRefreshing(true);
    await container.syncLogbook();
    setIsRefreshing(false);
  }

  function exportRuns(): void {
    exportLogbook(container, filteredRuns).catch(() =>
      showToast('Could not export. Free up some space and try again.'),
    );
  }

  const refreshControl = <RefreshControl refreshing={isRefreshing} onRefresh={() => void refreshLogbook()} />;
  const header = (
    <TabHeader title="Logbook">
      <SyncStatusLabel />
      {items.length > 0 && <IconButton icon="share" label="Export CSV" isBusy={!isLoaded} onPress={exportRuns} />}
    </TabHeader>
  );

  if (items.length === 0) {
    return (
      <ScreenLayout header={header} refreshControl={refreshControl}>
        <SyncProblemBanner />
        {isLoaded ? (
          <EmptyState
            icon="newRun"
            title="No runs yet — save one from Results"
            message="Each run keeps the air, the jet you fitted and how the engine felt."
            action={{ label: 'Go to Results', onPress: () => navigation.navigate('Tabs', { screen: 'Results' }) }}
          />
        ) : (
          <LoadingState message="Opening the logbook" />
        )}
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout header={header} hasOwnScrolling>
      <FlatList
        data={items}
        keyExtractor={({ run }) => run.id}
        renderItem={({ item }) => <LogbookRow {...item} nowMs={nowMs} />}
        refreshControl={refreshControl}
        windowSize={7}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: SPACING.screen }}
        ListHeaderComponent={
          <Column gap={SPACING.gap}>
            <SyncProblemBanner />
            {karts.length > 1 && (
              <FilterBar
                options={[{ value: null, label: 'All karts' }, ...karts]}
                value={profileId}
                onChange={setProfileId}
              />
            )}
            {chartProfile && <KartChart profile={chartProfile} runs={filteredRuns} />}
          </Column>
        }
      />
    </ScreenLayout>
  );
}
