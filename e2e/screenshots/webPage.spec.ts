import { expect, test } from '@playwright/test';

import { SAMPLE_FRAGMENT } from './appStates';

const PAGES = [
  { name: 'jetting', path: `/s#${SAMPLE_FRAGMENT}`, heading: 'ROK GP' },
  { name: 'not-found', path: '/s/AAAAAAAAAAAA', heading: 'Jetting not found' },
  { name: 'damaged', path: '/s#WzEs', heading: 'This link is damaged' },
];

for (const { name, path, heading } of PAGES) {
  for (const width of [375, 1280]) {
    test(`web page ${name} at ${width} px`, async ({ page }) => {
      await page.setViewportSize({ width, height: 800 });
      await page.goto(path, { waitUntil: 'networkidle' });
      await expect(page.getByRole('heading', { name: heading })).toBeVisible();

      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.screenshot({ path: `screenshots/web/${name}-${width}-${colorScheme}.png`, fullPage: true });
      }
    });
  }
}
