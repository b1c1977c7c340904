import type { WorkflowContext } from '../WorkflowContext';
import { mergeCloudRecords, queueUploads } from './mergeCloudRecords';

export async function pullChanges(context: WorkflowContext): Promise<void> {
  const { syncCursor } = context.stores;
  let hasMorePages = true;
  while (hasMorePages) {
    const page = await context.services.cloud.fetchChanges(syncCursor.getState().changeToken);
    await mergeCloudRecords(context, page.records);
    // Only a tombstone deletes. A record that vanished from iCloud is uploaded again.
    await queueUploads(context, new Map(page.deletedIds.map((id) => [id, null])));
    // The token is stored after its records, so an interruption repeats a page instead of skipping it.
    syncCursor.updateState({ changeToken: page.changeToken });
    hasMorePages = page.hasMorePages;
  }
}
