import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BaselineButton } from './BaselineButton';
import { FittedCard } from './FittedCard';
import { RatingsCard } from './RatingsCard';
import { RunSummaryCard } from './RunSummaryCard';
import { RunTextFields } from './RunTextFields';
import { useRunTexts } from './useRunTexts';
import { useContainer } from '../../container/ContainerContext';
import { useRuns } from '../../container/stateHooks';
import { useNowMs } from '../../container/useNowMs';
import type { Run } from '../../domain/run';
import { createRunSnapshot } from '../../domain/snapshot';
import { formatDayAndTime } from '../../domain/time';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { useDiscardGuard } from '../../layouts/useDiscardGuard';
import { useShowDialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';

/** Every valid edit is saved at once, so leaving the screen loses nothing. */
function RunDetail({ run }: { run: Run }): ReactNode {
  const navigation = useNavigation();
  const { runs } = useContainer().stores;
  const showDialog = useShowDialog();
  const nowMs = useNowMs();
  const updateRun = (changes: Partial<Run>): void => void runs.updateRecord(run.id, changes);
  const runTexts = useRunTexts(run, updateRun);
  const liftGuard = useDiscardGuard(
    runTexts.firstError !== undefined,
    `${runTexts.firstError} Everything else is saved.`,
  );

  function deleteRun(): void {
    liftGuard();
    navigation.goBack();
    updateRun({ deleted: true, notes: '' });
  }

  function confirmDeletion(): void {
    showDialog({
      title: 'Delete this run?',
      message: 'It is removed from the logbook on all your devices.',
      actions: [
        { label: 'Delete', variant: 'destructive', onPress: deleteRun },
        { label: 'Cancel', variant: 'secondary' },
      ],
    });
  }

  return (
    <ScreenLayout
      hasTextFields
      header={
        <BackHeader title={formatDayAndTime(run.createdAt, nowMs)}>
          <IconButton
            icon="share"
            label="Share run"
            onPress={() => navigation.navigate('ShareSheet', { snapshot: createRunSnapshot(run) })}
          />
          <IconButton icon="delete" color="danger" label="Delete run" onPress={confirmDeletion} />
        </BackHeader>
      }
    >
      <RunSummaryCard run={run} />
      <FittedCard run={run} onChange={updateRun} />
      <RatingsCard run={run} onChange={updateRun} />
      <RunTextFields {...runTexts} />
      <BaselineButton run={run} />
    </ScreenLayout>
  );
}

export function RunDetailScreen({ route }: StaticScreenProps<{ runId: string }>): ReactNode {
  const run = useRuns().find(({ id }) => id === route.params.runId);
  if (run) return <RunDetail key={run.id} run={run} />;
  return (
    <ScreenLayout header={<BackHeader title="Run" />}>
      <EmptyState icon="delete" title="This run was deleted" message="Go back to see the rest of your logbook." />
    </ScreenLayout>
  );
}
