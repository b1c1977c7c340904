import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { AppDriver } from '../AppDriver';

async function setUpFirstKart(page, engineName, trackName, fault = '') {
  const app = new AppDriver(page);
  await app.launchScenario('first-launch', { fault });
  await app.tapControls('Continue', 'Skip', engineName, 'Save engine', /^Choose your track/);
  await app.fillFields({ 'Search tracks': trackName });
  await app.tapControls(new RegExp(`^${trackName}`));
  return app;
}

test.describe('South Garda in fog, with decimal commas and no coverage', () => {
  test.use({ locale: 'it-IT' });

  let app;
  test.beforeEach(async ({ page }) => {
    app = await setUpFirstKart(page, 'GP', 'South Garda', 'offline');
    await app.fillFields({ Temperature: '6,5', Humidity: '98', Pressure: '1.021,5' });
    await app.tapControls('Show jetting');
  });

  test('a return visit shows the jet without a tap', async ({ page }) => {
    await expect(page.getByText('Serious icing risk at full throttle')).toBeVisible();

    await page.reload();

    await expect(page.getByLabel('Main jet 148')).toBeVisible();
  });

  test('a second kart gets its jet from the same conditions', async () => {
    await app.tapControls(
      /Switch or edit kart/,
      'Add a kart',
      'Mini',
      'Save engine',
      'Show jetting',
      /Switch or edit kart/,
    );

    await expect(app.getControl(/^ROK GP, main jet 148|^ROK Mini, main jet 100/)).toHaveCount(2);
  });

  test('the CSV has semicolons and decimal commas', async ({ page }) => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.tapControls('I fitted this', 'Logbook tab', 'Export CSV'),
    ]);

    expect(readFileSync(await download.path(), 'utf8')).toContain(';6,5;98;1021,5;sea level;125;');
  });
});

test.describe('a Shifter at IMI in US units', () => {
  test.use({ locale: 'en-US' });

  let app;
  test.beforeEach(async ({ page }) => {
    app = await setUpFirstKart(page, 'Shifter', 'IMI');
    await app.fillFields({ Temperature: '86', Humidity: '20', Pressure: '24.88' });
    await app.tapControls(/Station pressure/, 'Show jetting');
  });

  test('the card adds a cautious first jet', async ({ page }) => {
    await expect(page.getByLabel('Main jet 166')).toBeVisible();
    await expect(page.getByText('Start at 175 and work down')).toBeVisible();
  });

  test('fuel is mixed in gallons and ounces', async ({ page }) => {
    await app.tapControls('Fuel mix tab');
    await app.fillFields({ Fuel: '2.5', Ratio: '20' });

    await expect(page.getByLabel(/^Oil to add 16\sUS oz$/)).toBeVisible();
  });
});

for (const [deviceName, viewport] of [
  ['iPhone', { width: 375, height: 667 }],
  ['iPad', { width: 1180, height: 820 }],
]) {
  test(`Zwartkops on an ${deviceName} fetches from the backend without location permission`, async ({ page }) => {
    await page.setViewportSize(viewport);
    const app = await setUpFirstKart(page, 'GP', 'Zwartkops');

    await app.tapControls('Fetch weather');
    await expect(app.getField('Pressure')).toHaveValue('1018');
    await app.tapControls('Show jetting');

    await expect(page.getByText(/1018\shPa · 1,441\sm/)).toBeVisible();
  });
}

test('a slider stays in place when its adjustment adds a note to the card', async ({ page }) => {
  const app = new AppDriver(page);
  await app.launchScenario('no-runs');
  const button = app.getControl('Increase high adjustment');
  await button.scrollIntoViewIfNeeded();
  const expectedBox = await button.boundingBox();

  await button.click();

  await expect(page.getByText(/^Adjusted: high/)).toBeAttached();
  await expect.poll(() => button.boundingBox()).toEqual(expectedBox);
});

test('the dev menu advances the clock and lists the delivered alert', async ({ page }) => {
  const app = new AppDriver(page);
  await app.launchScenario('first-launch', { menu: 'on' });
  await app.tapControls('Dev menu', 'race-day', 'Start track day');

  await app.tapControls('Dev menu', '+1 h');

  await expect(page.getByText(/^11:00 · Kart 27: main jet 139 by 12:00 · [^·]+calculation$/)).toBeAttached();
});
