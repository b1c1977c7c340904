import { screen } from '@testing-library/react-native';

import { createSampleCalculation, createSampleRun } from '../../../dev/samples/sampleRecords';
import { renderApp, runAndSettle, tapControls } from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../domain/time';

let services;
beforeEach(async () => {
  const fittedRun = createSampleRun({}, createSampleCalculation({}, { pressureHpa: 1018 / 0.98 }));
  ({ services } = await renderApp({ runs: [fittedRun] }));
  await tapControls('Track mode');
});

it('holds full brightness until a tap exits', async () => {
  expect(services.display.isFullBrightness).toBe(true);
  await tapControls(/exit Track mode$/);
  expect(services.display.isFullBrightness).toBe(false);
});

it('releases full brightness while the app is inactive', async () => {
  await runAndSettle(() => services.lifecycle.setState('inactive'));
  expect(services.display.isFullBrightness).toBe(false);
  await runAndSettle(() => services.lifecycle.setState('active'));
  expect(services.display.isFullBrightness).toBe(true);
});

it('keeps counting the data age', async () => {
  await runAndSettle(() => services.clock.advanceTime(7 * MINUTE_MS));

  expect(screen.getByText('25 min')).toBeOnTheScreen();
});

it('shows the density change since the fitted setup', () => {
  expect(screen.getByText('−2.0 %')).toBeOnTheScreen();
});
