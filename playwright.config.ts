import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { FIRST_PORTS } from './dev/ports';
import { choosePorts, pageUrl } from './dev/stack/addresses';
import { stackFolder } from './dev/stack/folders';
import { MINUTE_MS, SECOND_MS } from './domain/time';
import { chromiumLaunchOptions } from './test/support/chromium';

// `npm run test:e2e` starts the backend and serves the app on these ports.
const ports = choosePorts(FIRST_PORTS.test);

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: path.join(stackFolder(ports), 'e2e'),
  reporter: [['list'], ['json', { outputFile: path.join(stackFolder(ports), 'e2e.json') }]],
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 3 * MINUTE_MS,
  expect: { timeout: 20 * SECOND_MS },
  use: {
    baseURL: pageUrl(ports.app),
    viewport: { width: 390, height: 844 },
    // The same layout in a quarter of the pixels, each of which the processor has to draw.
    deviceScaleFactor: 0.5,
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 30 * SECOND_MS,
    screenshot: 'only-on-failure',
  },
});
