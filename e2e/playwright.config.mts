import { defineConfig } from '@playwright/test';

import { findChromium } from '../packages/app/scripts/chromium.mts';
import { createStackVariables } from './support/stackVariables.mts';

const STACK_START_TIMEOUT_MS = 300_000;
const usesRunningStack = process.env.E2E_USE_RUNNING_STACK === 'true';
const isWorkerProcess = process.env.TEST_WORKER_INDEX !== undefined;

// The stack and the worker processes inherit these variables.
if (!usesRunningStack && !isWorkerProcess) Object.assign(process.env, await createStackVariables());

export default defineConfig({
  outputDir: '../test-results',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The tests share one sandbox, whose prices and faults they set.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    // The app must show IST whatever the phone's zone.
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: usesRunningStack
    ? undefined
    : {
        command: 'exec .venv/bin/python -m dev.stack --reset --without metro',
        cwd: '../server',
        wait: { stdout: /Niyam is running/ },
        timeout: STACK_START_TIMEOUT_MS,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      },
});
