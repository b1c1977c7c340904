import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useContainer } from '../../container/ContainerContext';
import { formatSettingChange, type JetChange } from '../../domain/forecast';
import { formatSignedPct } from '../../domain/numberFormat';
import { formatClockTime } from '../../domain/time';
import { Column } from '../../ui/Flex';
import { Icon } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function JetChangesCard({ changes }: { changes: readonly JetChange[] }): ReactNode {
  const { scheduledAlerts, trackDay } = useStore(useContainer().stores.trackDay);
  const announcedTimesMs = [trackDay?.lastDensityAtMs, ...scheduledAlerts.map(({ changeAtMs }) => changeAtMs)];

  return (
    <ListCard>
      {changes.length === 0 && <ListRow icon="check" title="No jet change in the forecast" />}
      {changes.map((change) => {
        const hasAlert = announcedTimesMs.includes(change.timeMs);
        return (
          <ListRow
            key={change.timeMs}
            leading={
              <Text variant="statistic" isCompact>
                {formatClockTime(change.timeMs)}
              </Text>
            }
            title={`Main jet ${formatSettingChange(change, change.previous)}`}
            subtitle={`${formatSignedPct(change.densityChangePct, 1)} density`}
          >
            <Column accessibilityLabel={hasAlert ? 'With an alert' : 'Without an alert'}>
              <Icon name={hasAlert ? 'alert' : 'alertsOff'} size={18} color="textMuted" />
            </Column>
          </ListRow>
        );
      })}
    </ListCard>
  );
}
