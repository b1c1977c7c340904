import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { createSampleSnapshot } from '../../dev/samples/sampleRecords';
import { AppDriver } from '../AppDriver';

test.use({ deviceScaleFactor: 3 });

async function shareSavedRun(page, fault) {
  const app = new AppDriver(page);
  await app.launchScenario('no-runs', { fault });
  await app.tapControls('Save to logbook', 'Share run', 'Copy link');
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

for (const [linkKind, fault, expectedPath] of [
  ['id', '', /\/s\/[\w-]{12}$/],
  ['fragment', 'offline', /\/s#[\w-]+$/],
]) {
  test(`acceptance check 11: a saved run's ${linkKind} link shows the jet and clip in a desktop browser`, async ({
    page,
  }) => {
    const url = await shareSavedRun(page, fault);
    expect(url).toMatch(expectedPath);

    await page.setViewportSize({ width: 1280, height: 800 });
    await page.goto(url);

    await expect(page.getByRole('main')).toContainText(/Main jet\s*140\s*Clip\s*3/);
  });

  test(`the QR code decodes to the ${linkKind} link`, async ({ page }) => {
    const url = await shareSavedRun(page, fault);

    const { data, width, height } = PNG.sync.read(await page.getByLabel('QR code of the link').screenshot());

    expect(decodeQrCode(new Uint8ClampedArray(data), width, height).data).toBe(url);
  });

  test(`"Open in app" on the ${linkKind} page opens the jetting on a fresh install`, async ({ page }) => {
    await page.goto(await shareSavedRun(page, fault));
    const link = await page.getByRole('link', { name: 'Open in app' }).getAttribute('href');

    await new AppDriver(page).launchScenario('first-launch', { link, fault });

    await expect(page.getByLabel('Main jet 140')).toBeVisible();
  });
}

test('the card is shared as a PNG while offline', async ({ page }) => {
  const app = new AppDriver(page);
  await app.launchScenario('offline');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapControls('Share jetting', 'Share image'),
  ]);

  expect(PNG.sync.read(readFileSync(await download.path())).width).toBeGreaterThan(300);
});

test('closing the sheet returns to Results', async ({ page }) => {
  const app = new AppDriver(page);
  await app.launchScenario('no-runs');

  await app.tapControls('Share jetting', 'Close', 'I fitted this');

  await expect(page.getByText('Keep what is fitted')).toBeVisible();
});

test('a script tag in a snapshot stays text on the page', async ({ page, request }) => {
  const engineName = '<script>document.body.remove()</script>';
  const response = await request.post('/snapshots', { data: { ...createSampleSnapshot(), engineName } });

  await page.goto(`/s/${(await response.json()).id}`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(engineName);
});
