import { screen } from '@testing-library/react-native';

import { createSampleRun, createSampleSnapshot } from '../../../dev/samples/sampleRecords';
import { createFaultyServices } from '../../../dev/testing/createFaultyServices';
import { renderApp, tapControls } from '../../../dev/testing/renderApp';
import { createShareLink } from '../../workflows/createShareLink';

async function openShareSheet(faultName = undefined) {
  const services = createFaultyServices(faultName);
  const app = await renderApp({}, services);
  await tapControls('Share jetting');
  return app;
}

it('copies the link of the uploaded snapshot', async () => {
  const { services } = await openShareSheet();

  await tapControls('Copy link');

  expect(services.sharing.clipboardText).toBe('https://example.com/s/000000000001');
});

it('uploads no position, track or kart name', async () => {
  const { services } = await openShareSheet();

  expect(JSON.stringify(services.snapshots.contentsById.get('000000000001'))).not.toMatch(
    /"lat"|"lon"|track|garda|Kart 27/i,
  );
});

it('does not upload the same jetting again at a later time', async () => {
  const app = await openShareSheet();

  const link = await createShareLink(app, { ...createSampleSnapshot(), createdAt: '2026-10-11T00:00:00.000Z' });

  expect(link.url).toBe('https://example.com/s/000000000001');
});

it.each(['offline', 'backend-down'])('falls back to a fragment link when %s, and says so', async (faultName) => {
  const { services } = await openShareSheet(faultName);
  expect(screen.getByText(/the jetting is inside the link/)).toBeOnTheScreen();

  await tapControls('Copy link');

  expect(services.sharing.clipboardText).toMatch(/^https:\/\/example.com\/s#[\w-]+$/);
});

it('shares the image while the upload is pending', async () => {
  const { services } = await openShareSheet('backend-slow');

  await tapControls('Share image');

  expect(services.sharing.imageCount).toBe(1);
});

it('shares a run with its fitted jet', async () => {
  const { services } = await renderApp({ runs: [createSampleRun({ fittedMainJet: 143 })] });

  await tapControls('Logbook tab', /^08:40/, 'Share run');

  expect(services.snapshots.contentsById.get('000000000001').result.mainJet).toBe(143);
});
