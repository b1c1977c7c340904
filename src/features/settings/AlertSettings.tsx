import type { ReactNode } from 'react';

import { useContainer } from '../../container/ContainerContext';
import { useRuntimeValue, useSettings } from '../../container/stateHooks';
import { ALERT_THRESHOLD_RANGE_PCT } from '../../domain/limits';
import { formatFixed, joinUnit } from '../../domain/numberFormat';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { NotificationsDeniedBanner } from '../../ui/NotificationsDeniedBanner';
import { StepperRow } from '../../ui/StepperRow';
import { Toggle } from '../../ui/Toggle';

const THRESHOLD_STEP_PCT = 0.5;

export function AlertSettings(): ReactNode {
  const { services, stores, setAlertsOn } = useContainer();
  const { alertsOn, alertThresholdPct } = useSettings();
  const permission = useRuntimeValue('notificationPermission');

  return (
    <>
      <ListCard>
        <ListRow title="Weather alerts" subtitle="When the jet or clip changes, or air density moves by the threshold.">
          <Toggle accessibilityLabel="Weather alerts" isOn={alertsOn} onChange={(isOn) => void setAlertsOn(isOn)} />
        </ListRow>
        {alertsOn && (
          <StepperRow
            title="Threshold"
            value={alertThresholdPct}
            valueText={joinUnit(formatFixed(alertThresholdPct, 1), '%')}
            range={ALERT_THRESHOLD_RANGE_PCT}
            step={THRESHOLD_STEP_PCT}
            onChange={(value) => stores.settings.updateState({ alertThresholdPct: value })}
          />
        )}
        {alertsOn && permission === 'undetermined' && (
          <ListRow icon="alert" title="Allow notifications" onPress={() => void setAlertsOn(true)} />
        )}
      </ListCard>
      {alertsOn && permission === 'denied' && (
        <NotificationsDeniedBanner onOpenSettings={() => void services.links.openSystemSettings()} />
      )}
    </>
  );
}
