import { screen } from '@testing-library/react-native';

import { createSampleConditions } from '../../../dev/samples/sampleRecords';
import { createFaultyServices } from '../../../dev/testing/createFaultyServices';
import { fillFields, getControl, renderApp, runAndSettle, tapControls } from '../../../dev/testing/renderApp';
import { US_UNITS } from '../../domain/units';

const STANDARD_AIR = { Temperature: '20', Humidity: '50', Pressure: '1013', Altitude: '0' };
const NO_WEATHER = { conditions: null };

async function openConditions(seed = {}, faultName = undefined) {
  const services = createFaultyServices(faultName);
  const app = await renderApp(seed, services);
  await tapControls(/^(Enter|Edit) conditions$/);
  return app;
}

const getConditions = (app) => app.stores.weather.getState().conditions;

describe('typing', () => {
  it('acceptance check 5: offline, fetch is disabled and manual entry gives a result', async () => {
    await openConditions(NO_WEATHER, 'offline');
    expect(getControl('Fetch weather')).toBeDisabled();
    expect(screen.getByText('Enter values by hand')).toBeOnTheScreen();

    await fillFields(STANDARD_AIR);
    await tapControls('Show jetting');

    expect(screen.getByLabelText('Main jet 140')).toBeOnTheScreen();
  });

  it('acceptance check 7: 10 °C and 90 % show serious icing risk at full throttle', async () => {
    await openConditions();

    await fillFields({ Temperature: '10', Humidity: '90' });
    await tapControls('Show jetting');

    expect(screen.getByText('Serious icing risk at full throttle')).toBeOnTheScreen();
  });

  it('shows the icing risk of all three phases while typing', async () => {
    await openConditions();

    await fillFields({ Humidity: '55' });

    expect(screen.getAllByLabelText(/^(Full throttle: Light|At idle: Moderate|On the grid: Moderate)$/)).toHaveLength(
      3,
    );
  });

  it('does not assume an altitude', async () => {
    await openConditions(NO_WEATHER);

    await tapControls('Show jetting');

    expect(screen.getByText(/^Altitude is needed/)).toBeOnTheScreen();
  });

  it('takes a negative temperature from a comma decimal pad', async () => {
    const app = await openConditions();

    await fillFields({ Temperature: '6,5' });
    await tapControls('Change the sign of the temperature', 'Show jetting');

    expect(getConditions(app)).toMatchObject({ tempC: -6.5, source: 'manual' });
  });

  it('accepts 24.88 inHg as the station pressure at 5,085 ft', async () => {
    const app = await openConditions({ settings: US_UNITS });

    await fillFields({ Pressure: '24.88', Altitude: '5,085' });
    await tapControls('Pressure kind, Station pressure', 'Show jetting');

    expect(getConditions(app)).toMatchObject({
      pressureHpa: expect.closeTo(842.5, 1),
      altitudeM: expect.closeTo(1549.9, 1),
    });
  });

  it('questions 858 hPa as a sea-level pressure at 1,400 m and offers the other kind', async () => {
    const app = await openConditions();
    await fillFields({ Pressure: '858', Altitude: '1.400' });

    await tapControls('Show jetting', 'Use as station pressure');

    expect(getConditions(app)).toMatchObject({ pressureHpa: 858, pressureKind: 'station', altitudeM: 1400 });
  });

  it('shows the other kind of pressure', async () => {
    await openConditions();

    expect(screen.getByText(/that is 1003 hPa at the track/)).toBeOnTheScreen();
  });

  it('says what an invalid field accepts and keeps the other values', async () => {
    await openConditions();

    await fillFields({ Temperature: '71', Humidity: '44' });
    await tapControls('Show jetting');

    expect(screen.getByText('Temperature must be from −20 to 50 °C.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Humidity')).toHaveDisplayValue('44');
  });

  it('does not round unedited values to the displayed unit', async () => {
    const app = await openConditions({ settings: US_UNITS });

    await fillFields({ Humidity: '70' });
    await tapControls('Show jetting');

    expect(getConditions(app)).toMatchObject({ tempC: 17, pressureHpa: 1018, altitudeM: 125 });
  });

  it('keeps the age of a reading that was not edited', async () => {
    const app = await openConditions();

    await tapControls('Show jetting');

    expect(getConditions(app)).toEqual(createSampleConditions());
  });

  it('keeps typed text through an automatic refresh', async () => {
    const app = await openConditions();
    await fillFields({ Temperature: '3' });

    await runAndSettle(() => app.refreshWeather('foreground'));

    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('3');
  });

  it('asks before typed text is discarded', async () => {
    await openConditions();
    await fillFields({ Temperature: '3' });

    await tapControls('Back', 'Keep editing');

    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('3');
  });

  it('fills in the station pressure from the barometer while offline', async () => {
    const app = await openConditions({}, 'offline');

    await tapControls('Use phone barometer', 'Show jetting');

    expect(getConditions(app)).toMatchObject({ pressureHpa: 1002.6, pressureKind: 'station' });
  });
});

describe('choosing a track', () => {
  async function chooseBilgoraj() {
    await tapControls(/^(South Garda|Choose your track)/);
    await fillFields({ 'Search tracks': 'bilgoraj' });
    await tapControls(/^Autodrom Biłgoraj, Biłgoraj, Poland · 186 m/);
  }

  it('replaces a typed altitude and keeps the other typed values', async () => {
    await openConditions(NO_WEATHER);
    await fillFields(STANDARD_AIR);

    await chooseBilgoraj();
    await tapControls('Show jetting');

    expect(screen.getByText('20 °C · 50 % · 1013 hPa · 186 m')).toBeOnTheScreen();
  });

  it.each([
    ['another track', chooseBilgoraj],
    ['another altitude', () => fillFields({ Altitude: '400' })],
  ])('asks for a station pressure again at %s', async (_, changeSite) => {
    await openConditions({
      conditions: createSampleConditions({ source: 'manual', pressureKind: 'station', pressureHpa: 1003 }),
    });

    await changeSite();
    await tapControls('Show jetting');

    expect(screen.getByText(/measured somewhere else|^Pressure is needed/)).toBeOnTheScreen();
  });

  it('gets the new track’s weather although the user leaves before it arrives', async () => {
    const app = await openConditions();
    let sendResponse;
    app.services.weather.responseDelay = new Promise((resolve) => (sendResponse = resolve));
    app.services.weather.model = () => ({ tempC: 4, rhPct: 50, pressureHpa: 1018 });

    await chooseBilgoraj();
    await tapControls('Show jetting');
    await runAndSettle(sendResponse);

    expect(getConditions(app)).toMatchObject({ tempC: 4, trackId: 'autodrom-bilgoraj' });
  });

  it('asks before it uses the previous track’s weather offline', async () => {
    await openConditions({}, 'offline');

    await chooseBilgoraj();
    await tapControls('Show jetting');

    expect(screen.getByText(/^Your last reading was taken somewhere else/)).toBeOnTheScreen();
  });

  it('lists the nearest tracks first', async () => {
    const { services } = await openConditions(NO_WEATHER);
    services.location.permission = 'granted';

    await tapControls(/^Choose your track/);

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^South Garda Karting.*1.km away/);
  });
});

describe('fetching', () => {
  it('acceptance check 6: 1 km from a track it asks, and accepting sets the altitude', async () => {
    await openConditions(NO_WEATHER);

    await tapControls('Fetch weather');
    expect(screen.getByText('Is this the track?')).toBeOnTheScreen();
    await tapControls('Yes, use this track');

    expect(screen.getByLabelText('Altitude')).toHaveDisplayValue('125');
  });

  it('uses a track that is accepted before the response arrives', async () => {
    const app = await openConditions(NO_WEATHER);
    let sendResponse;
    app.services.weather.responseDelay = new Promise((resolve) => (sendResponse = resolve));

    await tapControls('Fetch weather', 'Yes, use this track');
    await runAndSettle(sendResponse);

    expect(getConditions(app)).toMatchObject({ altitudeM: 125, trackId: 'south-garda-karting' });
  });

  it('replaces typed values', async () => {
    await openConditions();
    await fillFields({ Temperature: '3' });

    await tapControls('Fetch weather');

    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('17');
  });

  it('counts the age from the observation, not the download', async () => {
    await openConditions(NO_WEATHER);

    await tapControls('Fetch weather', 'No');

    expect(screen.getByText('18 min old · Sample data')).toBeOnTheScreen();
  });

  it('enables the button again 5 s after a failure', async () => {
    const { services } = await openConditions({}, 'backend-down');

    await tapControls('Fetch weather');
    expect(getControl('Fetch weather')).toBeDisabled();
    await runAndSettle(() => services.clock.advanceTime(5000));
    expect(getControl('Fetch weather')).toBeEnabled();
  });

  it.each([
    ['backend-down', /could not be fetched/],
    ['weather-out-of-range', /temperature 52 °C is outside/],
  ])('reports %s and keeps the previous values', async (faultName, expectedText) => {
    const app = await openConditions({}, faultName);

    await tapControls('Fetch weather');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getConditions(app)).toEqual(createSampleConditions());
  });

  it.each([
    ['location-denied', 'Location is off for Pitjet'],
    ['location-imprecise', 'Check the altitude'],
  ])('explains %s', async (faultName, expectedText) => {
    await openConditions(NO_WEATHER, faultName);

    await tapControls('Fetch weather');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('offline, a week after the last reading', () => {
  const seed = { conditions: createSampleConditions({ fetchedAt: '2026-10-03T00:00:00.000Z' }) };

  it('asks before one edit makes the other values look fresh', async () => {
    await openConditions(seed, 'offline');

    await tapControls('Use phone barometer', 'Show jetting');

    expect(screen.getByText(/You have not changed: temperature 17 °C, humidity 62 %\.$/)).toBeOnTheScreen();
  });

  it('drops the old track when the device is elsewhere', async () => {
    const services = createFaultyServices('offline');
    Object.assign(services.location, {
      permission: 'granted',
      position: { lat: 41, lon: 12, accuracyM: 30, altitudeM: 20 },
    });
    await renderApp(seed, services);

    await tapControls('Edit conditions');

    expect(screen.getByText('Choose your track')).toBeOnTheScreen();
  });
});
