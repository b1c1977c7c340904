import { screen } from '@testing-library/react-native';

import { fillFields, renderApp, tapControls } from '../../../dev/testing/renderApp';

let app;
beforeEach(async () => {
  app = await renderApp();
  await tapControls('Settings tab');
});

it('shows the conditions in the chosen units', async () => {
  await tapControls('Temperature, °F', 'Altitude, ft', 'Pressure, mmHg', 'Results tab');

  expect(screen.getByText('62.6 °F · 62 % · 764 mmHg · 410 ft')).toBeOnTheScreen();
});

it('applies dark mode to the native window', async () => {
  await tapControls('Dark mode, On');

  expect(app.services.display.theme).toBe('dark');
});

it('applies dark mode to the keyboard', async () => {
  await tapControls('Dark mode, On', 'Fuel mix tab');

  expect(screen.getByLabelText('Fuel')).toHaveProp('keyboardAppearance', 'dark');
});

it('sets the alert threshold', async () => {
  await tapControls('Increase threshold');

  expect(app.stores.settings.getState().alertThresholdPct).toBe(2);
});

it('asks for notification permission when alerts are switched on, not before', async () => {
  await tapControls('Weather alerts');
  expect(app.services.notifications.permission).toBe('undetermined');
  await tapControls('Weather alerts');
  expect(app.services.notifications.permission).toBe('granted');
});

it('opens the review page from Help', async () => {
  await tapControls('Help and feedback', 'Rate Pitjet');

  expect(app.services.feedback.reviewPageCount).toBe(1);
});

describe('a problem report', () => {
  let body;
  beforeEach(async () => {
    await tapControls('Help and feedback', 'Report a problem');
    await fillFields({ 'What went wrong?': 'Jet & clip look odd' });
    await tapControls('Write the email');
    [{ body }] = app.services.feedback.reports;
  });

  it('has the description, version, setup and conditions', () => {
    expect(body).toMatch(/^Jet & clip look odd.*Pitjet 1\.0\.0.*ROK GP.*17\s°C/s);
  });

  it('has no position or track', () => {
    expect(body).not.toMatch(/45\.4|10\.5|garda/i);
  });
});
