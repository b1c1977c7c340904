import { screen } from '@testing-library/react-native';

import { createSampleSnapshot } from '../../../dev/samples/sampleRecords';
import { createFaultyServices } from '../../../dev/testing/createFaultyServices';
import { renderApp, renderStoredApp, runAndSettle, tapControls } from '../../../dev/testing/renderApp';
import { encodeSnapshotFragment } from '../../contracts/snapshotFragment';
import { US_UNITS } from '../../domain/units';

const ID_LINK = 'https://example.com/s/000000000001';
const FRAGMENT_LINK = `pitjet://s#${encodeSnapshotFragment(createSampleSnapshot())}`;

async function launchFreshInstall(launchUrl, faultName = undefined) {
  const services = createFaultyServices(faultName);
  services.snapshots.contentsById.set('000000000001', createSampleSnapshot());
  services.links.launchUrl = launchUrl;
  return renderStoredApp(services);
}

it.each([
  ['an id link', ID_LINK, undefined],
  ['a fragment link offline', FRAGMENT_LINK, 'offline'],
])('opens %s before onboarding', async (_, url, faultName) => {
  await launchFreshInstall(url, faultName);

  expect(screen.getByLabelText('Main jet 140')).toBeOnTheScreen();
});

it('continues to onboarding afterwards', async () => {
  await launchFreshInstall(ID_LINK);

  await tapControls('Back');

  expect(screen.getByText('Your units')).toBeOnTheScreen();
});

it('uses the recipient’s units', async () => {
  const { services } = await renderApp({ profiles: [], settings: US_UNITS });

  await runAndSettle(() => services.links.incomingUrls.emit(FRAGMENT_LINK));

  expect(screen.getByText('62.6 °F · 62 % · 30.06 inHg · 410 ft')).toBeOnTheScreen();
});

it.each([
  ['Opening the jetting', ID_LINK, 'backend-slow'],
  ['You are offline', ID_LINK, 'offline'],
  ['Could not open the jetting', ID_LINK, 'backend-down'],
  ['Jetting not found', 'pitjet://s/000000000002', undefined],
  ['This link is damaged', FRAGMENT_LINK.slice(0, -9), undefined],
])('shows the state: %s', async (expectedText, url, faultName) => {
  await launchFreshInstall(url, faultName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('loads when the connection returns', async () => {
  const { services } = await launchFreshInstall(ID_LINK, 'offline');

  await runAndSettle(() => services.connectivity.setConnected(true));

  expect(screen.getByLabelText('Main jet 140')).toBeOnTheScreen();
});
