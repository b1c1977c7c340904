import {
  type CloudChangePage,
  CloudError,
  type CloudRecord,
  type CloudSaveResult,
  type CloudStore,
  type CloudUpload,
} from '../../src/services/cloud/CloudStore';

/** One iCloud account's record zone. Containers that share an instance are devices on the same account. */
export class FakeCloud implements CloudStore {
  /** Null means signed out. */
  accountId: string | null = 'account-1';
  pageSize = 200;
  maxBatchSize = 400;
  isFull = false;
  /** Every request fails with this error while it is set. */
  error: CloudError | null = null;

  private zoneState: 'missing' | 'present' | 'deletedByUser' = 'missing';
  /** The latest change of each record, in ascending order of `sequence`. A null record is a deletion. */
  private readonly changesById = new Map<string, { sequence: number; record: CloudRecord | null }>();
  private sequence = 0;
  private oldestValidSequence = 0;

  async getAccountId(): Promise<string> {
    if (this.error) throw this.error;
    if (this.accountId === null) throw new CloudError('notAuthenticated');
    return this.accountId;
  }

  async createZone(): Promise<void> {
    await this.getAccountId();
    this.zoneState = 'present';
  }

  async fetchChanges(changeToken: string | null): Promise<CloudChangePage> {
    await this.assertZoneExists();
    if (changeToken !== null && Number(changeToken) < this.oldestValidSequence)
      throw new CloudError('changeTokenExpired');

    const changes = [...this.changesById].filter(([, { sequence }]) => sequence > Number(changeToken));
    const page = changes.slice(0, this.pageSize);
    const hasMorePages = changes.length > page.length;
    return {
      records: page.flatMap(([, { record }]) => record ?? []),
      deletedIds: page.flatMap(([id, { record }]) => (record ? [] : id)),
      changeToken: String(hasMorePages ? page.at(-1)?.[1].sequence : this.sequence),
      hasMorePages,
    };
  }

  async saveRecords(uploads: CloudUpload[]): Promise<CloudSaveResult[]> {
    await this.assertZoneExists();
    if (uploads.length > this.maxBatchSize) throw new CloudError('limitExceeded');

    return uploads.map(({ id, payload, expectedChangeTag }) => {
      const existingRecord = this.findRecord(id);
      if (existingRecord && existingRecord.changeTag !== expectedChangeTag)
        return { outcome: 'conflict', record: existingRecord };
      if (this.isFull) return { outcome: 'failed', error: new CloudError('quotaExceeded') };
      return { outcome: 'saved', record: this.writeRecord(id, payload) };
    });
  }

  findRecord(id: string): CloudRecord | null {
    return this.changesById.get(id)?.record ?? null;
  }

  /** Writes `payload` unconditionally, as another client could. */
  writeRecord(id: string, payload: string): CloudRecord {
    const record = { id, payload, changeTag: `tag-${this.sequence + 1}` };
    this.appendChange(id, record);
    return record;
  }

  deleteRecord(id: string): void {
    this.appendChange(id, null);
  }

  /** What happens when the user deletes the app's data in the iCloud settings. */
  deleteZone(): void {
    this.zoneState = 'deletedByUser';
    this.changesById.clear();
    this.expireChangeTokens();
  }

  switchAccount(accountId: string): void {
    this.deleteZone();
    this.zoneState = 'missing';
    this.accountId = accountId;
  }

  expireChangeTokens(): void {
    this.sequence += 1;
    this.oldestValidSequence = this.sequence;
    for (const [id, { record }] of [...this.changesById]) this.appendChange(id, record);
  }

  private appendChange(id: string, record: CloudRecord | null): void {
    this.sequence += 1;
    this.changesById.delete(id);
    this.changesById.set(id, { sequence: this.sequence, record });
  }

  private async assertZoneExists(): Promise<void> {
    await this.getAccountId();
    if (this.zoneState !== 'present')
      throw new CloudError(this.zoneState === 'missing' ? 'zoneNotFound' : 'userDeletedZone');
  }
}
