import { type AxiosInstance, create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 8000;

export function createApiClient(apiUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): AxiosInstance {
  const client = createAxios({ baseURL: apiUrl });
  // On iOS the `timeout` option restarts with every received packet. The signal limits the whole request.
  client.interceptors.request.use((config) => ({ ...config, signal: AbortSignal.timeout(timeoutMs) }));
  return client;
}
