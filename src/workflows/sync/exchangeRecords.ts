import { CloudError } from '../../services/cloud/CloudStore';
import type { SyncStatus } from '../../stores/runtimeState';
import type { WorkflowContext } from '../WorkflowContext';
import { queueUploads } from './mergeCloudRecords';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

/** Discards the token and tags and queues every record. The next pull dequeues those that iCloud already has. */
export async function restartSync(context: WorkflowContext, accountId: string): Promise<void> {
  const { profiles, runs, syncCursor } = context.stores;
  const entries = [...profiles.listEntries(), ...runs.listEntries()];
  await queueUploads(context, new Map(entries.map(({ record }) => [record.id, null])));
  syncCursor.updateState({ accountId, changeToken: null, skippedByAppVersion: null });
  await context.services.cloud.createZone();
}

/** One pass of pull, merge and push. Rejects when iCloud or the device storage fails. */
export async function exchangeRecords(context: WorkflowContext): Promise<SyncStatus> {
  const { services, stores } = context;
  const { syncCursor } = stores;
  const accountId = await services.cloud.getAccountId();
  const cursor = syncCursor.getState();
  if (cursor.accountId !== null && cursor.accountId !== accountId) return 'accountChanged';
  syncCursor.updateState({ accountId });

  if (cursor.skippedByAppVersion !== null && cursor.skippedByAppVersion !== services.appInfo.version) {
    syncCursor.updateState({ changeToken: null, skippedByAppVersion: null });
  }

  try {
    await pullChanges(context);
  } catch (error) {
    const isRecoverable =
      error instanceof CloudError && (error.code === 'zoneNotFound' || error.code === 'changeTokenExpired');
    if (!isRecoverable) throw error;
    await restartSync(context, accountId);
    await pullChanges(context);
  }

  const areProfilesPushed = await pushChanges(context, 'profile', stores.profiles);
  const areRunsPushed = await pushChanges(context, 'run', stores.runs);
  if (syncCursor.getState().skippedByAppVersion !== null) return 'needsUpdate';
  return areProfilesPushed && areRunsPushed ? 'synced' : 'waiting';
}
