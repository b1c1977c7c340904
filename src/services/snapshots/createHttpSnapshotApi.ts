import type { AxiosInstance } from 'axios';
import { object, string } from 'yup';

import type { SnapshotApi } from './SnapshotApi';
import { parseSnapshotContent, SNAPSHOT_ID_PATTERN } from '../../contracts/snapshotSchema';

const uploadResponseSchema = object({ id: string().required().matches(SNAPSHOT_ID_PATTERN) }).required();

export function createHttpSnapshotApi(client: AxiosInstance): SnapshotApi {
  return {
    async uploadSnapshot(content) {
      const response = await client.post<unknown>('/snapshots', content);
      return uploadResponseSchema.validateSync(response.data, { strict: true }).id;
    },
    async fetchSnapshot(id) {
      const response = await client.get<unknown>(`/snapshots/${encodeURIComponent(id)}`, {
        validateStatus: (status) => status === 200 || status === 404,
      });
      return response.status === 404 ? null : parseSnapshotContent(response.data);
    },
  };
}
