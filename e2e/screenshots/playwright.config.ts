import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { ScreenshotOptions } from './fixtures';

export default defineConfig<ScreenshotOptions>(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.ts',
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  timeout: 600_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en', use: { colorSchemes: ['dark', 'light'] } },
    { name: 'de', use: { locale: 'de-DE', viewport: { width: 320, height: 568 } } },
    { name: 'fr', use: { locale: 'fr-FR' } },
    { name: 'large-text', use: { fontScale: 2 } },
  ],
});
