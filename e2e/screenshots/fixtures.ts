import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { NewItem } from '@/inspection/checklist';
import type { TemplateKey } from '@/inspection/templates';
import { i18n } from '@/lang';

import { createDemoApi } from '../../dev/demo/demoApi';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { getButton, getText } from '../support/appSteps';
import { expect, test as base } from '../support/fixtures';
import { listAxeViolations, listLayoutDefects } from './checks';
import { createNetwork, type Network } from './network';

const SETTLE_DELAY_MS = 400;

export interface ScreenshotOptions {
  /** Each screen is saved once in each of them. */
  colorSchemes: ('light' | 'dark')[];
  /** The system's text size, where 2 is 200%. */
  fontScale: number;
}

interface ScreenshotFixtures {
  /** Translates into the project's language. */
  t: TFunction;
  /** Waits for the text, button or progress bar that `expectedText` names, saves the screen and checks it. */
  saveScreen(name: string, expectedText: string | RegExp): Promise<void>;
  /** Makes files and credits in `account`, as another phone would. Their items are in the project's language. */
  demoApi: ReturnType<typeof createDemoApi>;
  network: Network;
}

async function emulateColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // The page learns of the change only with its next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** The preview can miss a change of scheme while a new screen is still rendering, so this repeats it until it shows. */
async function switchToDark(page: Page): Promise<void> {
  await expect(async () => {
    await emulateColorScheme(page, 'light');
    await emulateColorScheme(page, 'dark');
    await expect(page.locator('main').last()).toHaveCSS('background-color', 'rgb(0, 0, 0)', { timeout: 1_000 });
  }).toPass({ timeout: 30_000 });
}

export const test = base.extend<ScreenshotOptions & ScreenshotFixtures>({
  colorSchemes: [['light'], { option: true }],
  fontScale: [1, { option: true }],

  async device({ device, fontScale }, use) {
    await device.setSwitch('fontScale', fontScale);
    await use(device);
  },

  t: ({ locale }, use) => use(i18n.getFixedT(locale?.slice(0, 2) ?? 'en')),

  async demoApi({ account, t }, use) {
    const demoApi = createDemoApi(account);
    const translateItem = (item: NewItem): NewItem =>
      item.templateKey ? { ...item, label: t(`templates.items.${item.templateKey as TemplateKey}.label`) } : item;
    await use({
      ...demoApi,
      recordHandover: (file, handover) =>
        demoApi.recordHandover({ ...file, items: file.items.map(translateItem) }, handover),
    });
  },

  async network({ page, api }, use) {
    const network = createNetwork(page, api.url);
    await use(network);
    await network.clearFaults();
  },

  async saveScreen({ page, colorSchemes }, use, { project }) {
    await use(async (name, expectedText) => {
      const progressBar = page.getByRole('progressbar', { name: expectedText, exact: true });
      await expect(getText(page, expectedText).or(getButton(page, expectedText)).or(progressBar).first()).toBeVisible();
      for (const colorScheme of colorSchemes) {
        await (colorScheme === 'dark' ? switchToDark(page) : emulateColorScheme(page, colorScheme));
        await page.waitForTimeout(SETTLE_DELAY_MS);
        const directory = path.join(ROOT_DIRECTORY, 'screenshots', `${project.name}-${colorScheme}`);
        await page.screenshot({ path: path.join(directory, `${name}.png`) });
        expect.soft(await listAxeViolations(page), `${name} in ${colorScheme}`).toEqual([]);
      }
      expect.soft(await listLayoutDefects(page), `${name} layout`).toEqual([]);
    });
  },
});
