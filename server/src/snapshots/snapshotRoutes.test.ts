import { createSampleSnapshot } from '../../../dev/samples/sampleRecords';
import { buildTestServer } from '../../../dev/testing/buildTestServer';
import { createApiClient } from '../../../src/services/http/createApiClient';
import { createHttpSnapshotApi } from '../../../src/services/snapshots/createHttpSnapshotApi';

const SNAPSHOT = createSampleSnapshot();

let server;
beforeEach(async () => {
  ({ server } = await buildTestServer());
});
afterEach(() => server.close());

function postSnapshot(payload) {
  return server.inject({ method: 'POST', url: '/snapshots', headers: { 'content-type': 'application/json' }, payload });
}

it('answers 201 with an id of 12 URL-safe characters', async () => {
  const response = await postSnapshot(SNAPSHOT);

  expect([response.statusCode, response.json()]).toEqual([201, { id: expect.stringMatching(/^[\w-]{12}$/) }]);
});

it('drops unknown fields at every level', async () => {
  const unknownFields = { id: 'chosen-by-me', lat: 45.43, lon: 10.51, trackId: 'south-garda-karting' };
  const { conditions, result } = SNAPSHOT;
  const response = await postSnapshot({
    ...SNAPSHOT,
    ...unknownFields,
    conditions: { ...conditions, ...unknownFields },
    result: { ...result, ...unknownFields, icing: { ...result.icing, ...unknownFields } },
  });
  const { id } = response.json();

  expect((await server.inject(`/snapshots/${id}`)).json()).toEqual({ ...SNAPSHOT, id });
});

it('accepts a snapshot without adjustments', async () => {
  expect((await postSnapshot({ ...SNAPSHOT, highAdjPct: undefined, midAdjPct: undefined })).statusCode).toBe(201);
});

it.each([
  ['engineName', { ...SNAPSHOT, engineName: undefined }],
  ['result.clip', { ...SNAPSHOT, result: { ...SNAPSHOT.result, clip: 6 } }],
  ['conditions.tempC', { ...SNAPSHOT, conditions: { ...SNAPSHOT.conditions, tempC: '17' } }],
  ['createdAt', { ...SNAPSHOT, createdAt: '2026-13-45T00:00:00Z' }],
  ['snapshot', 'null'],
  ['JSON', '{'],
])('answers 400 and names %s', async (expectedName, payload) => {
  const response = await postSnapshot(payload);

  expect([response.statusCode, response.json().message]).toEqual([400, expect.stringContaining(expectedName)]);
});

it('answers 413 for a body over 16 KB', async () => {
  expect((await postSnapshot({ ...SNAPSHOT, padding: 'x'.repeat(16_384) })).statusCode).toBe(413);
});

describe('the app’s HTTP adapter', () => {
  async function connectAdapter(timeoutMs = undefined) {
    return createHttpSnapshotApi(createApiClient(await server.listen({ host: '127.0.0.1', port: 0 }), timeoutMs));
  }

  it('fetches what it uploaded', async () => {
    const api = await connectAdapter();

    expect(await api.fetchSnapshot(await api.uploadSnapshot(SNAPSHOT))).toEqual(SNAPSHOT);
  });

  it('returns null for an unknown id', async () => {
    expect(await (await connectAdapter()).fetchSnapshot('AAAAAAAAAAAA')).toBeNull();
  });

  it('rejects after its timeout when the server does not answer', async () => {
    server.addHook('onRequest', () => new Promise(() => undefined));

    await expect((await connectAdapter(50)).uploadSnapshot(SNAPSHOT)).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });
});
