import path from 'node:path';
import { defineConfig } from '@playwright/test';

import e2eConfig from '../../../../e2e/playwright.config.mts';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../../..');

export default defineConfig({
  ...e2eConfig,
  testMatch: 'recordTutorial.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  timeout: 900_000,
  use: { ...e2eConfig.use, viewport: { width: 390, height: 620 }, deviceScaleFactor: 2, colorScheme: 'dark' },
  webServer: [e2eConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: path.join(ROOT_DIRECTORY, 'server') })),
});
