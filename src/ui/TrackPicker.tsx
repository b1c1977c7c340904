import { memo, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';
import { TextField } from './form/TextField';
import { GroupedRow } from './GroupedRow';
import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { SectionLabel } from './SectionLabel';
import { RADIUS, SPACING, useColors } from './theme';
import { joinDetails } from '../domain/numberFormat';
import { calculateDistanceKm, formatDistance, type Position } from '../domain/position';
import { createTrackSearch, formatTrackLocation, type ListedTrack, sortTracksByDistance } from '../domain/track';
import { type AltitudeUnit, formatQuantity } from '../domain/units';

const MAX_QUERY_LENGTH = 80;

interface TrackPickerProps {
  tracks: readonly ListedTrack[];
  selectedTrackId: string | null;
  /** Sorts the tracks by their distance from here. */
  position: Position | null;
  altUnit: AltitudeUnit;
  onSelect: (track: ListedTrack | null) => void;
}

const TrackMatches = memo(function TrackMatches(props: TrackPickerProps & { query: string }): ReactNode {
  const { tracks, selectedTrackId, position, altUnit, onSelect, query } = props;
  const insets = useSafeAreaInsets();
  const searchTracks = useMemo(() => {
    const sortedTracks = position
      ? sortTracksByDistance(tracks, position)
      : [...tracks].sort((first, second) => first.name.localeCompare(second.name));
    return createTrackSearch(sortedTracks);
  }, [tracks, position]);
  const matches = searchTracks(query);

  function describeTrack(track: ListedTrack): string {
    const distance = position && `${formatDistance(calculateDistanceKm(position, track), altUnit)} away`;
    return joinDetails([formatTrackLocation(track), formatQuantity(track.altitudeM, altUnit), distance]);
  }

  return (
    <FlatList
      data={matches}
      windowSize={3}
      // Keys by index let a new query update the mounted rows instead of replacing them.
      keyExtractor={(_, index) => String(index)}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.screen }}
      ListHeaderComponent={
        query === '' ? (
          <View style={styles.header}>
            {selectedTrackId !== null && (
              <ListCard>
                <ListRow icon="locationOff" title="I am somewhere else" onPress={() => onSelect(null)} />
              </ListCard>
            )}
            <SectionLabel>{position ? 'Nearest first' : `${tracks.length} tracks`}</SectionLabel>
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No track matches"
          message="Try the town, or enter the altitude yourself."
          action={{ label: 'Enter the altitude', onPress: () => onSelect(null) }}
        />
      }
      renderItem={({ item: track, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
          <ListRow
            title={track.name}
            subtitle={describeTrack(track)}
            isSelected={track.id === selectedTrackId}
            onPress={() => onSelect(track)}
          />
        </GroupedRow>
      )}
    />
  );
});

export function TrackPicker(props: TrackPickerProps): ReactNode {
  const colors = useColors();
  const [query, setQuery] = useState('');
  // The typed character renders first, and the list right after it.
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <View style={[styles.search, { backgroundColor: colors.surfaceMuted }]}>
        <Icon name="search" color="textMuted" />
        <TextField
          accessibilityLabel="Search tracks"
          placeholder="Name or town"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
      </View>
      <TrackMatches {...props} query={deferredQuery} />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
