import { requireNativeModule } from 'expo';

import { createCloudKitStore } from './createCloudKitStore';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const RECORD = { id: 'run-1', payload: '{}', changeTag: 'a' };

function createStoreWithResponse(response) {
  const sendResponse = async () => JSON.stringify(response);
  requireNativeModule.mockReturnValue({ fetchChanges: sendResponse, saveRecords: sendResponse });
  return createCloudKitStore();
}

it('returns a page of changes', async () => {
  const page = { records: [RECORD], deletedIds: ['run-2'], changeToken: 'token', hasMorePages: true };

  expect(await createStoreWithResponse(page).fetchChanges(null)).toEqual(page);
});

it.each([
  [9, 'notAuthenticated'],
  [21, 'changeTokenExpired'],
  [26, 'zoneNotFound'],
  [27, 'limitExceeded'],
  [28, 'userDeletedZone'],
  [7, 'temporary'],
])('maps CKError %d to %s', async (errorCode, code) => {
  const store = createStoreWithResponse({ failure: { errorCode, retryAfterSeconds: 3 } });

  await expect(store.fetchChanges(null)).rejects.toMatchObject({ code, retryAfterSeconds: 3 });
});

it('reports the outcome of each saved record', async () => {
  const store = createStoreWithResponse({ saved: [RECORD], conflicts: [RECORD], failures: [{ errorCode: 25 }] });

  expect(await store.saveRecords([])).toMatchObject([
    { outcome: 'saved', record: RECORD },
    { outcome: 'conflict', record: RECORD },
    { outcome: 'failed', error: { code: 'quotaExceeded' } },
  ]);
});
