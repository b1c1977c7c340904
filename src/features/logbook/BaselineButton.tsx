import type { ReactNode } from 'react';

import { resolveKart } from '../../catalog/resolveKart';
import { useContainer } from '../../container/ContainerContext';
import { useProfiles, useWeather } from '../../container/stateHooks';
import { calculateAirProperties } from '../../domain/air';
import { calculateJetting, formatJetSetting } from '../../domain/jetting';
import { createBaselineFromRun } from '../../domain/learning';
import { type EngineProfile, setBaseline } from '../../domain/profile';
import type { Run } from '../../domain/run';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/Dialog';
import { showToast } from '../../ui/Toast';

/** Renders nothing when `run` cannot serve as a baseline. */
export function BaselineButton({ run }: { run: Run }): ReactNode {
  const { services, stores } = useContainer();
  const showDialog = useShowDialog();
  const { conditions } = useWeather();
  const profile = useProfiles().find(({ id }) => id === run.profileId);
  const baseline = profile && createBaselineFromRun(run, resolveKart(profile));
  if (!profile || !baseline) return null;

  function describeSetting(candidate: EngineProfile): string {
    const { densityKgM3 } = calculateAirProperties(conditions ?? run.conditions);
    return formatJetSetting(calculateJetting(resolveKart(candidate).parameters, densityKgM3));
  }

  function saveProfile(updatedProfile: EngineProfile): void {
    void stores.profiles.updateRecord(updatedProfile.id, updatedProfile);
    services.haptics.playLightImpact();
    showToast('This run is now your baseline');
  }

  function confirmChange(before: EngineProfile, after: EngineProfile): void {
    showDialog({
      title: 'Use this run as your baseline?',
      message: `${before.name} in ${conditions ? 'today’s' : 'this run’s'} air:\nBefore: ${describeSetting(before)}\nAfter: ${describeSetting(after)}\nBoth fine adjustments return to 0.`,
      actions: [
        { label: 'Use this run', variant: 'primary', onPress: () => saveProfile(after) },
        { label: 'Cancel', variant: 'secondary' },
      ],
    });
  }

  return (
    <Button
      label="Use as my baseline"
      icon="baseline"
      variant="secondary"
      onPress={() => confirmChange(profile, setBaseline(profile, baseline))}
    />
  );
}
