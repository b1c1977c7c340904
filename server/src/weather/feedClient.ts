import { setTimeout as waitForDelay } from 'node:timers/promises';

import { type AxiosRequestConfig, type AxiosResponse, create as createAxios } from 'axios';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const MAX_DOWNLOAD_BYTES = 5_000_000;

export interface FeedOptions {
  url: string;
  contact: string;
  /** How long requests wait for a download. A slower download continues, for later requests. */
  waitTimeoutMs: number;
  getNowMs: () => number;
  /** Messages must not contain coordinates. */
  logWarning: (message: string) => void;
}

const client = createAxios({ maxContentLength: MAX_DOWNLOAD_BYTES });

export function downloadFeed<Body>(
  { url, contact }: FeedOptions,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  return client.get<Body>(url, {
    ...config,
    headers: { ...config.headers, 'User-Agent': `Pitjet/1.0 (${contact})` },
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
}

/** Resolves when `refresh` settles or `options.waitTimeoutMs` elapses. Logs a failure instead of rejecting. */
export function waitForRefresh(feedName: string, refresh: Promise<void>, options: FeedOptions): Promise<void> {
  // Only the message is logged: an axios error object holds the request's coordinates.
  const loggedRefresh = refresh.catch((error: Error) =>
    options.logWarning(`${feedName} refresh failed: ${error.message}`),
  );
  return Promise.race([loggedRefresh, waitForDelay(options.waitTimeoutMs, undefined, { ref: false })]);
}
