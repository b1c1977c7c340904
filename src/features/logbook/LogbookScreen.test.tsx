import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createSampleCalculation, createSampleRun } from '../../../dev/samples/sampleRecords';
import { createFaultyServices } from '../../../dev/testing/createFaultyServices';
import {
  fillFields,
  getControl,
  relaunchApp,
  renderApp,
  runAndSettle,
  tapControls,
} from '../../../dev/testing/renderApp';

const RUN_ROW = /^08:40 · Kart 27/;

async function openLogbook(runs = [createSampleRun()], services = createFakeServices()) {
  const app = await renderApp({ runs }, services);
  await tapControls('Logbook tab');
  return app;
}

async function openRun(overrides = {}) {
  const app = await openLogbook([createSampleRun(overrides)]);
  await tapControls(RUN_ROW);
  return app;
}

const getRun = (app) => app.stores.runs.getState().records[0];

it('acceptance check 12: a run edited on device A appears on device B and in its CSV', async () => {
  const deviceA = await openRun();
  await fillFields({ 'Best lap': '47,912' });
  await runAndSettle(() => deviceA.services.clock.advanceTime(2000));
  screen.unmount();

  const deviceB = await openLogbook([], { ...createFakeServices(), cloud: deviceA.services.cloud });
  await tapControls('Export CSV');

  expect(screen.getByText('47.912')).toBeOnTheScreen();
  expect(parse(deviceB.services.sharing.csvFiles[0].csvText, { header: true }).data).toMatchObject([
    { Kart: 'Kart 27', Track: 'South Garda Karting', 'Best lap (s)': '47.912' },
  ]);
});

describe('the list', () => {
  const miniCalculation = createSampleCalculation({ id: 'mini', name: 'Mini 8' }, { trackId: 'speedworld' });
  const runs = [
    createSampleRun({ ratingHigh: 'right' }),
    createSampleRun({
      id: 'earlier',
      fittedMainJet: 143,
      ratingHigh: 'rich',
      createdAt: new Date(2026, 9, 10, 8).toISOString(),
    }),
    createSampleRun({ id: 'mini', createdAt: new Date(2026, 8, 27, 15).toISOString() }, miniCalculation),
  ];
  beforeEach(() => openLogbook(runs));

  it('groups runs by day and track, newest first', () => {
    const headings = screen.getAllByText(/ · (South Garda Karting|Speedworld)$/).map((node) => node.props.children);

    expect(headings).toEqual(['Today · South Garda Karting', 'Sun 27 Sep · Speedworld']);
  });

  it('filters by kart', async () => {
    await tapControls('Mini 8');

    expect(screen.getAllByRole('button', { name: /fitted jet/ })).toEqual([getControl(/^15:00 · Mini 8/)]);
  });

  it('has a text alternative for the chart', () => {
    expect(screen.getByLabelText(/140 at 1.199 kg\/m³, right; 143 at 1.199 kg\/m³, rich$/)).toBeOnTheScreen();
  });
});

it.each([
  ['offline', 'Waiting to sync'],
  ['icloud-signed-out', 'Not signed in to iCloud'],
  ['icloud-full', 'iCloud is full'],
])('describes the sync state %s', async (faultName, expectedText) => {
  const services = createFaultyServices(faultName);

  await openLogbook(undefined, services);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('keeps a run whole after its profile is deleted', async () => {
  const app = await openRun();

  await runAndSettle(() => app.stores.profiles.updateRecord('kart-27', { deleted: true }));

  expect(screen.getByText('Calculated for Kart 27')).toBeOnTheScreen();
  expect(getRun(await relaunchApp(app))).toEqual(createSampleRun());
});

describe('run detail', () => {
  it('stores every edit without a save button', async () => {
    const app = await openRun();

    await tapControls('Increase main jet', 'Decrease clip');
    await fillFields({ Laps: '12', 'Best lap': '1:02.345', 'Max RPM': '15.820', Notes: 'Clean' });

    expect(getRun(await relaunchApp(app))).toMatchObject({
      fittedMainJet: 141,
      fittedClip: 2,
      laps: 12,
      bestLapMs: 62_345,
      maxRpm: 15_820,
      notes: 'Clean',
    });
  });

  it('does not keep the valid prefix of a mistyped number', async () => {
    const app = await openRun({ maxRpm: 14_000 });

    await fillFields({ 'Max RPM': '15820' });
    await fillFields({ 'Max RPM': '158200' });

    expect(getRun(app).maxRpm).toBe(14_000);
  });

  it('asks before it drops notes that are too long', async () => {
    await openRun();
    await fillFields({ Notes: 'x'.repeat(2003) });

    await tapControls('Back');

    expect(screen.getByText(/up to 2,000 characters. Remove 3. Everything else is saved/)).toBeOnTheScreen();
  });

  it('deletes only after asking', async () => {
    const app = await openRun();

    await tapControls('Delete run');
    expect(getRun(app)).toBeDefined();
    await tapControls('Delete');
    expect(screen.getByText(/^No runs yet/)).toBeOnTheScreen();
  });

  it('shows a failed write', async () => {
    const { services } = await openRun();
    services.storage.isFull = true;

    await tapControls('High, Right');

    expect(screen.getByText(/^Changes to your logbook are not stored yet/)).toBeOnTheScreen();
  });

  it('shows the jet before and after, then makes the run the baseline', async () => {
    await openRun({ fittedMainJet: 137 });

    await tapControls('Use as my baseline');
    expect(screen.getByText(/Before: 140, clip 3 After: 137, clip 3/)).toBeOnTheScreen();
    await tapControls('Use this run', 'Back', 'Results tab');
    expect(screen.getByLabelText('Main jet 137')).toBeOnTheScreen();
  });
});
