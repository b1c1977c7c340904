import { screen } from '@testing-library/react-native';

import { HOUR_MS } from './domain/time';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createSampleRun } from '../dev/samples/sampleRecords';
import { fillFields, getControl, relaunchApp, renderApp, renderStoredApp, tapControls } from '../dev/testing/renderApp';

describe('first launch', () => {
  it('defaults the units from the region', async () => {
    await renderStoredApp({ ...createFakeServices(), region: { usesUsUnits: true, tempUnit: null } });

    expect(screen.getAllByRole('radio', { checked: true })).toEqual(
      ['Temperature, °F', 'Altitude, ft', 'Pressure, inHg'].map(getControl),
    );
  });

  it('reaches a fetched jet in seven taps', async () => {
    await renderStoredApp();

    await tapControls(
      'Continue',
      'Use my location',
      'GP',
      'Save engine',
      'Fetch weather',
      'Yes, use this track',
      'Show jetting',
    );

    expect(screen.getByLabelText('Main jet 145')).toBeOnTheScreen();
  });

  it('can skip the location permission', async () => {
    const { services } = await renderStoredApp();

    await tapControls('Continue', 'Skip');

    expect(screen.getByText('Engine setup')).toBeOnTheScreen();
    expect(services.location.permission).toBe('undetermined');
  });

  it('acceptance check 1: the logbook shows its empty state', async () => {
    await renderStoredApp();

    await tapControls('Continue', 'Skip', 'Skip', 'Logbook tab');

    expect(screen.getByText('No runs yet — save one from Results')).toBeOnTheScreen();
  });

  it('acceptance check 2: a Mini U10 shows its fixed parts and no idle diffuser', async () => {
    await renderStoredApp();
    await tapControls('Continue', 'Skip', 'Mini U10', 'Save engine');

    await fillFields({ Temperature: '20', Humidity: '50', Pressure: '1013', Altitude: '0' });
    await tapControls('Show jetting');

    expect(screen.getByText('Set by homologation')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^(Needle W23|Spray nozzle AN 266|Idle jet 50)$/)).toHaveLength(3);
    expect(screen.queryByText('Idle diffuser')).toBeNull();
  });
});

describe('a relaunch', () => {
  it('shows the jet without waiting for the network or the logbook', async () => {
    const app = await renderApp({ runs: [createSampleRun()] });
    const { storage, weather, clock } = app.services;
    const pendingPromise = new Promise(() => undefined);
    weather.responseDelay = pendingPromise;
    storage.getItem = async (key) => (key.startsWith('runs:') ? pendingPromise : (storage.values.get(key) ?? null));
    screen.unmount();
    clock.advanceTime(HOUR_MS);

    await renderStoredApp(app.services);

    expect(screen.getByLabelText('Main jet 140')).toBeOnTheScreen();
  });

  it.each(['settings', 'trackDay', 'runs:2026-10'])(
    'reports a corrupt %s value and still opens on the jet',
    async (key) => {
      const app = await renderApp();
      app.services.storage.values.set(key, '{"vers');

      await relaunchApp(app);

      expect(screen.getByText(/^Could not read part of/)).toBeOnTheScreen();
      await tapControls('OK');
      expect(screen.getByLabelText('Main jet 140')).toBeOnTheScreen();
    },
  );
});

it('offers a way back after a render error', async () => {
  const services = createFakeServices();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(services.links, 'subscribe').mockImplementationOnce(() => {
    throw new Error('Simulated failure');
  });
  await renderApp({}, services);

  await tapControls('Back to Pitjet');

  expect(screen.getByLabelText('Main jet 140')).toBeOnTheScreen();
});
