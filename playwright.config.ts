import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 3100;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') },
    actionTimeout: 15_000,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    viewport: { width: 393, height: 852 },
  },
  webServer: {
    command: 'node --import tsx dev/server/main.ts',
    env: { DEV_API_PORT: String(PORT) },
    url: `http://127.0.0.1:${PORT}/health`,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
