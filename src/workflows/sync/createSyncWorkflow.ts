import { Mutex } from 'async-mutex';

import { MINUTE_MS } from '../../domain/time';
import { CloudError, type CloudErrorCode } from '../../services/cloud/CloudStore';
import type { SyncStatus } from '../../stores/runtimeState';
import type { WorkflowContext } from '../WorkflowContext';
import { exchangeRecords, restartSync } from './exchangeRecords';

const EDIT_DEBOUNCE_MS = 2000;
const INITIAL_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 10 * MINUTE_MS;

/** The errors that only the user can resolve. All others are retried. */
const STATUS_BY_ERROR_CODE: Partial<Record<CloudErrorCode, SyncStatus>> = {
  notAuthenticated: 'noAccount',
  quotaExceeded: 'full',
  userDeletedZone: 'zoneDeleted',
};

/** No call rejects: the outcome is in `runtime.syncStatus`. */
export interface SyncWorkflow {
  syncLogbook: () => Promise<void>;
  /** Syncs shortly after the last of a series of edits. */
  scheduleSync: () => void;
  /** Uploads everything, once the user has agreed to it after 'accountChanged' or 'zoneDeleted'. */
  resumeSync: () => Promise<void>;
}

export function createSyncWorkflow(context: WorkflowContext): SyncWorkflow {
  const { clock, cloud } = context.services;
  const { runtime, profiles, runs, syncCursor } = context.stores;
  const mutex = new Mutex();
  let cancelTimer: (() => void) | undefined;
  let failureCount = 0;
  let throttledUntilMs = 0;
  let areRecordsLoaded = false;

  function startSyncTimer(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(() => void syncLogbook(), delayMs);
  }

  function scheduleRetry(): void {
    const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
    failureCount += 1;
    startSyncTimer(Math.max(backoffMs, throttledUntilMs - clock.getNowMs()));
  }

  async function loadRecordsOnce(): Promise<void> {
    if (areRecordsLoaded) return;
    const completeness = await Promise.all([profiles.loadRecords(), runs.loadRecords()]);
    areRecordsLoaded = true;
    // A full fetch restores the records that were unreadable on this device.
    if (completeness.includes(false)) syncCursor.updateState({ changeToken: null });
  }

  async function attemptSync(exchange: () => Promise<SyncStatus>): Promise<SyncStatus> {
    await loadRecordsOnce();
    if (!runtime.getState().isConnected || clock.getNowMs() < throttledUntilMs) return 'waiting';
    try {
      return await exchange();
    } catch (error) {
      if (!(error instanceof CloudError)) return 'waiting';
      throttledUntilMs = clock.getNowMs() + (error.retryAfterSeconds ?? 0) * 1000;
      return STATUS_BY_ERROR_CODE[error.code] ?? 'waiting';
    }
  }

  function runSync(exchange: () => Promise<SyncStatus>): Promise<void> {
    return mutex.runExclusive(async () => {
      cancelTimer?.();
      // A status that needs the user's attention stays on screen during the attempt.
      if (['synced', 'waiting'].includes(runtime.getState().syncStatus)) runtime.setState({ syncStatus: 'syncing' });
      const syncStatus = await attemptSync(exchange);
      runtime.setState({ syncStatus });
      if (syncStatus === 'waiting') scheduleRetry();
      else failureCount = 0;
    });
  }

  function syncLogbook(): Promise<void> {
    return runSync(() => exchangeRecords(context));
  }

  return {
    syncLogbook,
    scheduleSync() {
      if (runtime.getState().syncStatus === 'synced') runtime.setState({ syncStatus: 'waiting' });
      startSyncTimer(EDIT_DEBOUNCE_MS);
    },
    resumeSync: () =>
      runSync(async () => {
        await restartSync(context, await cloud.getAccountId());
        return exchangeRecords(context);
      }),
  };
}
