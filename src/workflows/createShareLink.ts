import type { WorkflowContext } from './WorkflowContext';
import { formatSnapshotWebUrl } from '../contracts/appLinks';
import { encodeSnapshotFragment } from '../contracts/snapshotFragment';
import type { SnapshotContent } from '../domain/snapshot';

export interface ShareLink {
  url: string;
  /** True when the snapshot is in the link's fragment because it could not be uploaded. */
  isFallback: boolean;
}

/** Uploads `content` once per jetting. Never rejects. */
export async function createShareLink(
  { services, stores, queryClient }: WorkflowContext,
  content: SnapshotContent,
): Promise<ShareLink> {
  const queryKey = ['snapshotId', { ...content, createdAt: undefined }];
  const id = stores.runtime.getState().isConnected
    ? await queryClient
        .fetchQuery({ queryKey, queryFn: () => services.snapshots.uploadSnapshot(content), staleTime: Infinity })
        .catch(() => undefined)
    : queryClient.getQueryData<string>(queryKey);

  const locator = id === undefined ? { fragment: encodeSnapshotFragment(content) } : { id };
  return { url: formatSnapshotWebUrl(services.appInfo.apiUrl, locator), isFallback: id === undefined };
}
