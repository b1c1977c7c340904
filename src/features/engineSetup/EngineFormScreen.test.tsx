import { screen } from '@testing-library/react-native';

import { createSampleProfile } from '../../../dev/samples/sampleRecords';
import { fillFields, getControl, renderApp, runAndSettle, tapControls } from '../../../dev/testing/renderApp';

async function editKart(seed = {}) {
  const app = await renderApp(seed);
  await tapControls('Settings tab', /^Kart 27/);
  return app;
}

const getProfile = (app) => app.stores.profiles.getState().records[0];

it('acceptance check 3: E10 raises the unrounded main jet by 1 %', async () => {
  await editKart();

  await tapControls('Fuel, 98 E5', /^E10/, 'Save engine', 'Results tab');

  expect(screen.getByText('Exact jet 141.4')).toBeOnTheScreen();
});

it('prefills the name from the engine until the user types one', async () => {
  await renderApp({ profiles: [] });

  await tapControls('Set up an engine', 'GP', 'Shifter');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('ROK Shifter');
  await fillFields({ Name: 'Kart 5' });
  await tapControls('Mini');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kart 5');
});

it('saves the fields for the records', async () => {
  const app = await editKart();

  await fillFields({ 'Float height': '6,5', Oil: ' Castor ' });
  await tapControls('Floats, 9 g', 'Track type, Street', 'Save engine');

  expect(getProfile(app)).toMatchObject({ floatType: '9 g', floatHeightMm: 6.5, oil: 'Castor', trackType: 'street' });
});

it('keeps a change that synced while the form was open', async () => {
  const app = await editKart();
  await runAndSettle(() => app.stores.profiles.updateRecord('kart-27', { fuelId: 'e10' }));

  await fillFields({ Oil: 'Castor' });
  await tapControls('Save engine');

  expect(getProfile(app)).toMatchObject({ fuelId: 'e10', oil: 'Castor' });
});

it('discards an edit after asking', async () => {
  const app = await editKart();

  await tapControls('Mini', 'Back', 'Discard');

  expect(screen.queryByText('Engine setup')).toBeNull();
  expect(getProfile(app)).toEqual(createSampleProfile());
});

describe('custom fuel', () => {
  let app;
  beforeEach(async () => {
    app = await editKart();
    await tapControls('Fuel, 98 E5', /^Custom fuel/);
    await fillFields({ 'Air-fuel ratio': '14,4', Density: '0,745' });
  });

  it('shows its effect while typing', () => {
    expect(screen.getByText('Main jet 1.4 % smaller than on 98 E5')).toBeOnTheScreen();
  });

  it('rejects an air-fuel ratio above 20', async () => {
    await fillFields({ 'Air-fuel ratio': '21' });
    await tapControls('Use this fuel');

    expect(screen.getByText('Air-fuel ratio must be from 8 to 20.')).toBeOnTheScreen();
  });

  it('is saved with the engine', async () => {
    await tapControls('Use this fuel', 'Save engine');

    expect(getProfile(app)).toMatchObject({ fuelId: 'custom', customAfr: 14.4, customDensity: 0.745 });
  });
});

describe('baseline', () => {
  it('replaces the starting point, converted from the fuel of its day', async () => {
    await renderApp({ profiles: [createSampleProfile({ baseline: null })] });
    await tapControls('Add a baseline');

    await fillFields({ 'Main jet': '136', Temperature: '20', Altitude: '0' });
    await tapControls(/^Fuel on that day/, /^E10/, 'Use this baseline', 'Save engine');

    expect(screen.getByLabelText('Main jet 135')).toBeOnTheScreen();
  });

  it('takes its altitude from a track and keeps the typed jet', async () => {
    await editKart();
    await tapControls(/^Baseline/);
    await fillFields({ 'Main jet': '136' });

    await tapControls(/^Choose the track/);
    await fillFields({ 'Search tracks': 'zwartkops' });
    await tapControls(/^Zwartkops/);

    expect(screen.getAllByDisplayValue(/^(136|1,441)$/)).toHaveLength(2);
  });

  it('is required for an SV', async () => {
    const app = await renderApp({ profiles: [] });

    await tapControls('Set up an engine', 'SV', 'Save engine');

    expect(screen.getByText('No safe starting jet is known for this setup')).toBeOnTheScreen();
    expect(getProfile(app)).toBeUndefined();
  });

  it('is required after the needle is corrected', async () => {
    await renderApp();
    await tapControls('Check your sheet');

    await fillFields({ Needle: 'k98' });
    await tapControls('These match my sheet', 'Save engine');

    expect(getControl('Use this baseline')).toBeOnTheScreen();
  });
});

it('stops asking for the sheet once the parts are confirmed', async () => {
  await renderApp();

  await tapControls('Check your sheet', 'These match my sheet', 'Save engine');

  expect(screen.getByText('Set by homologation')).toBeOnTheScreen();
  expect(screen.queryByText('Check your sheet')).toBeNull();
});

it.each([
  ['142', 'You do not own a 140; 142 is your next larger jet.'],
  ['139', 'You do not own a 140. Do not go smaller.'],
])('explains the recommendation when only a %s is owned', async (size, expectedText) => {
  await editKart();

  await tapControls(/^Jets I own/, size, 'Done', 'Save engine', 'Results tab');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('falls back to another kart when the active one is deleted', async () => {
  await editKart({
    profiles: [
      createSampleProfile(),
      createSampleProfile({ id: 'mini', name: 'Mini 8', engineId: 'mini', baseline: null }),
    ],
  });

  await tapControls('Delete this kart', 'Delete', 'Results tab');

  expect(screen.getByLabelText('Main jet 98')).toBeOnTheScreen();
});
