import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.ts',
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  timeout: 600_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [{ name: 'en' }, { name: 'de', use: { locale: 'de-DE', viewport: { width: 320, height: 568 } } }],
});
