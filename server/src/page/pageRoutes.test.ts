import { createSampleSnapshot } from '../../../dev/samples/sampleRecords';
import { buildTestServer } from '../../../dev/testing/buildTestServer';
import { encodeSnapshotFragment } from '../../../src/contracts/snapshotFragment';

const SNAPSHOT = createSampleSnapshot();

let server;
let snapshots;
beforeEach(async () => {
  ({ server, snapshots } = await buildTestServer({
    APPLE_TEAM_ID: 'ABCDE12345',
    PITJET_BUNDLE_ID: 'com.example.pitjet',
  }));
});

function requestById(snapshot) {
  snapshots.insertSnapshot({ ...snapshot, id: 'AAAAAAAAAAAA' });
  return server.inject('/s/AAAAAAAAAAAA');
}

function postFragment(payload) {
  return server.inject({ method: 'POST', url: '/s', headers: { 'content-type': 'text/plain' }, payload });
}

describe.each([
  ['id', requestById],
  ['fragment', (snapshot) => postFragment(encodeSnapshotFragment(snapshot))],
])('the page for a link by %s', (_, requestPage) => {
  it('has a link preview with the jet and clip', async () => {
    expect((await requestPage(SNAPSHOT)).body).toMatch(
      '<meta property="og:title" content="ROK GP: main jet 140, clip 3"',
    );
  });

  it('shows the conditions in metric and US units', async () => {
    expect((await requestPage(SNAPSHOT)).body).toMatch(/17\s°C.*62\.6\s°F.*1018\shPa.*30\.06\sinHg.*125\sm.*410\sft/s);
  });

  it('escapes every text field', async () => {
    const text = '"><script>alert(1)</script>';
    const result = { ...SNAPSHOT.result, needle: text, sprayNozzle: text, idleDiffuser: text };

    const { body } = await requestPage({
      ...SNAPSHOT,
      engineName: text,
      homologationCode: text,
      fuelLabel: text,
      result,
    });

    expect(body).toMatch('&quot;&gt;&lt;script&gt;');
    expect(body).not.toMatch('<script');
  });

  it('allows no third-party content', async () => {
    expect((await requestPage(SNAPSHOT)).headers['content-security-policy']).toMatch(
      /^default-src 'none'(;[a-z-]+ '(self|none)')+$/,
    );
  });
});

it('stores nothing for a fragment', async () => {
  jest.spyOn(snapshots, 'insertSnapshot');

  await postFragment(encodeSnapshotFragment(SNAPSHOT));

  expect(snapshots.insertSnapshot).not.toHaveBeenCalled();
});

it('answers an unknown id with the not-found page', async () => {
  expect(await server.inject('/s/unknown')).toMatchObject({
    statusCode: 404,
    body: expect.stringContaining('Jetting not found'),
  });
});

it('answers a damaged fragment with the damaged-link page', async () => {
  expect(await postFragment('WzEs')).toMatchObject({
    statusCode: 400,
    body: expect.stringContaining('This link is damaged'),
  });
});

it('associates both kinds of link with the app', async () => {
  const { applinks } = (await server.inject('/.well-known/apple-app-site-association')).json();

  expect(applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.pitjet'], components: [{ '/': '/s' }, { '/': '/s/*' }] },
  ]);
});
