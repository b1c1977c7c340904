import { screen } from '@testing-library/react-native';

import { fillFields, relaunchApp, renderApp, tapControls } from '../../../dev/testing/renderApp';

let app;
beforeEach(async () => {
  app = await renderApp({ profiles: [] });
  await tapControls('Fuel mix tab');
  await fillFields({ Fuel: '5', Ratio: '50' });
});

it('acceptance check 10: 5 L at 1:50 needs 100 mL of oil, which is 2 %', () => {
  expect(screen.getByLabelText('Oil to add 100 mL')).toBeOnTheScreen();
  expect(screen.getByText('2 %')).toBeOnTheScreen();
});

it('shows the answer in the chosen unit', async () => {
  await tapControls('Oil unit, UK oz');

  expect(screen.getByLabelText('Oil to add 3.52 UK oz')).toBeOnTheScreen();
});

it('replaces the answer by an error for an invalid ratio', async () => {
  await fillFields({ Ratio: '500' });

  expect(screen.getByText('Ratio must be from 10 to 100.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Oil to add \d/)).toBeNull();
});

it('remembers the ratio across a relaunch', async () => {
  await relaunchApp(app);
  await tapControls('Fuel mix tab');

  expect(screen.getByLabelText('Ratio')).toHaveDisplayValue('50');
});
