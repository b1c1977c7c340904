export interface AppInfo {
  version: string;
  /** The origin of the backend, without a trailing slash. */
  apiUrl: string;
  supportEmail: string;
}
