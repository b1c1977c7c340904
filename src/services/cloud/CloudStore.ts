export type CloudErrorCode =
  | 'changeTokenExpired'
  | 'zoneNotFound'
  | 'userDeletedZone'
  | 'limitExceeded'
  | 'quotaExceeded'
  | 'notAuthenticated'
  /** Network errors, throttling, a busy zone and every error without a handling of its own. */
  | 'temporary';

export class CloudError extends Error {
  constructor(
    readonly code: CloudErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`iCloud request failed with code "${code}"`);
  }
}

export interface CloudRecord {
  id: string;
  payload: string;
  changeTag: string;
}

export interface CloudChangePage {
  records: CloudRecord[];
  deletedIds: string[];
  changeToken: string;
  hasMorePages: boolean;
}

export interface CloudUpload {
  id: string;
  payload: string;
  /** The save is a conflict when the record exists with another change tag. */
  expectedChangeTag: string | null;
}

/** For 'saved' and 'conflict', `record` is the record as iCloud now has it. */
export type CloudSaveResult =
  { outcome: 'saved' | 'conflict'; record: CloudRecord } | { outcome: 'failed'; error: CloudError };

/** One record zone in the user's private iCloud database. Every call rejects with a `CloudError`. */
export interface CloudStore {
  getAccountId: () => Promise<string>;
  /** Idempotent. */
  createZone: () => Promise<void>;
  fetchChanges: (changeToken: string | null) => Promise<CloudChangePage>;
  saveRecords: (uploads: CloudUpload[]) => Promise<CloudSaveResult[]>;
}
