import { expect, test } from '@playwright/test';

import { AppDriver } from '../AppDriver';
import { APP_STATES } from './appStates';
import { DEVICES, emulateLargeText, emulateSafeArea } from './devices';

const ANIMATION_DURATION_MS = 600;
/** The browser logs an expected 404, and React logs the error that the error boundary catches. */
const EXPECTED_MESSAGES = /status of 404|render-error fault/;

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !EXPECTED_MESSAGES.test(message.text()))
      problems.push(message.text());
  });
  return problems;
}

async function reachState(app, { scenario, fault = '', link = '', steps = [] }) {
  await app.launchScenario(scenario, { fault, link });
  for (const step of steps) {
    await (typeof step === 'string' || step instanceof RegExp ? app.tapControls(step) : app.fillFields(step));
  }
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use({ viewport: device.viewport });

    for (const [stateName, state] of Object.entries(APP_STATES)) {
      if (device.hasMainStatesOnly && !state.isMain) continue;

      test(stateName, async ({ page }) => {
        const consoleProblems = collectConsoleProblems(page);
        await emulateSafeArea(page, device);
        await reachState(new AppDriver(page), state);
        const expectedElement = page.getByText(state.expectedText).filter({ visible: true }).last();
        await expect(expectedElement).toBeVisible();
        await page.waitForTimeout(ANIMATION_DURATION_MS);

        if (device.hasLargeText) await emulateLargeText(page);
        if (state.shouldScroll) {
          await expectedElement.evaluate((element) => {
            element.style.scrollMarginTop = '16px';
            element.scrollIntoView();
          });
        }
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(ANIMATION_DURATION_MS / 2);
          await page.screenshot({ path: `screenshots/${deviceName}/${stateName}-${colorScheme}.png` });
        }
        expect(consoleProblems).toEqual([]);
      });
    }
  });
}
