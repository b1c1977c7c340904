import type { SnapshotContent } from '../../src/domain/snapshot';
import type { SnapshotApi } from '../../src/services/snapshots/SnapshotApi';

export class FakeSnapshotApi implements SnapshotApi {
  isFailing = false;
  /** Responses wait for this promise. */
  responseDelay: Promise<void> = Promise.resolve();
  readonly contentsById = new Map<string, SnapshotContent>();

  async uploadSnapshot(content: SnapshotContent): Promise<string> {
    await this.waitForResponse();
    const id = String(this.contentsById.size + 1).padStart(12, '0');
    this.contentsById.set(id, content);
    return id;
  }

  async fetchSnapshot(id: string): Promise<SnapshotContent | null> {
    await this.waitForResponse();
    return this.contentsById.get(id) ?? null;
  }

  private async waitForResponse(): Promise<void> {
    await this.responseDelay;
    if (this.isFailing) throw new Error('Snapshot request failed with status 503');
  }
}
