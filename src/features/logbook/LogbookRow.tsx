import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LogbookItem } from './groupRuns';
import { findTrack } from '../../catalog/tracks';
import { useSettings } from '../../container/stateHooks';
import { joinDetails } from '../../domain/numberFormat';
import { formatClockTime, formatDay } from '../../domain/time';
import { GroupedRow } from '../../ui/GroupedRow';
import { RunRow } from '../../ui/jetting/RunRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { SPACING } from '../../ui/theme';

export const LogbookRow = memo(function LogbookRow({
  run,
  isFirstInGroup,
  isLastInGroup,
  nowMs,
}: LogbookItem & { nowMs: number }): ReactNode {
  const navigation = useNavigation();
  const { tempUnit } = useSettings();
  return (
    <View>
      {isFirstInGroup && (
        <View style={{ paddingVertical: SPACING.gap }}>
          <SectionLabel>
            {joinDetails([formatDay(run.createdAt, nowMs), findTrack(run.conditions.trackId)?.name])}
          </SectionLabel>
        </View>
      )}
      <GroupedRow isFirst={isFirstInGroup} isLast={isLastInGroup}>
        <RunRow
          run={run}
          title={joinDetails([formatClockTime(run.createdAt), run.setup.profileName])}
          tempUnit={tempUnit}
          onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
        />
      </GroupedRow>
    </View>
  );
});
