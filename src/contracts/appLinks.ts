const APP_URL_PREFIX = 'pitjet://';

export type SnapshotLocator = { id: string } | { fragment: string };

export type AppLink =
  { screen: 'sharedView'; locator: SnapshotLocator } | { screen: 'results'; profileId: string | null };

/** Captures the first path segment, the optional second segment and the optional fragment. */
const APP_LINK_PATTERN = /^(?:pitjet:\/\/\/?|https?:\/\/[^/]+\/)(s|results)(?:\/([^/?#]*)\/?)?(?:\?[^#]*)?(?:#(.*))?$/;

function formatSnapshotPath(locator: SnapshotLocator): string {
  return 'id' in locator ? `s/${locator.id}` : `s#${locator.fragment}`;
}

export function formatSnapshotWebUrl(apiUrl: string, locator: SnapshotLocator): string {
  return `${apiUrl}/${formatSnapshotPath(locator)}`;
}

export function formatSnapshotAppUrl(locator: SnapshotLocator): string {
  return APP_URL_PREFIX + formatSnapshotPath(locator);
}

export function formatResultsAppUrl(profileId: string | null): string {
  return `${APP_URL_PREFIX}results/${profileId ?? ''}`;
}

/** Parses a universal link or a custom-scheme link. React Navigation's own parser mishandles fragments. */
export function parseAppLink(url: string): AppLink | null {
  const [, route, id, fragment = ''] = APP_LINK_PATTERN.exec(url) ?? [];
  if (route === 'results') return { screen: 'results', profileId: id || null };
  if (route === 's') return { screen: 'sharedView', locator: id ? { id } : { fragment } };
  return null;
}
