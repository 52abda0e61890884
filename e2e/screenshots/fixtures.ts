import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FileDetail, FileSummary } from '@/api/generated/types.gen';
import { i18n } from '@/lang';

import { addDemoFiles } from '../../dev/demo/seedDemoAccount';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { getButton, getText } from '../support/appSteps';
import { expect, test as base } from '../support/fixtures';

const SETTLE_DELAY_MS = 700;

interface ScreenshotFixtures {
  /** Translates into the project's language. */
  t: TFunction;
  /** Waits for `expectedText`, checks accessibility, and saves the screen: in English light and dark, else light. */
  saveScreen(name: string, expectedText: string): Promise<void>;
  /** The demo account's files, newest first. The app has pulled them and shows Files. */
  demoFiles: Record<'draft' | 'ready' | 'moveOut' | 'moveIn', FileDetail>;
}

async function listViolations(page: Page): Promise<string[]> {
  // The PDF viewer's frame is sandboxed, and the viewport tag belongs to the preview's host page.
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').disableRules('meta-viewport').analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

export const test = base.extend<ScreenshotFixtures>({
  async t({ locale }, use) {
    await use(i18n.getFixedT(locale?.slice(0, 2) ?? 'en'));
  },

  async saveScreen({ page }, use, { project }) {
    const colorSchemes = project.name === 'en' ? (['dark', 'light'] as const) : (['light'] as const);
    await use(async (name, expectedText) => {
      await expect(getText(page, expectedText).or(getButton(page, expectedText)).first()).toBeVisible();
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        const directory = path.join(ROOT_DIRECTORY, 'screenshots', `${project.name}-${colorScheme}`);
        await page.screenshot({ path: path.join(directory, `${name}.png`) });
        expect.soft(await listViolations(page), `${name} in ${colorScheme}`).toEqual([]);
      }
    });
  },

  async demoFiles({ page, account, device, t }, use) {
    await addDemoFiles(account);
    const { data } = await account.client.get<{ files: FileSummary[] }>('/files');
    const files = await Promise.all(
      data.files.map(async ({ id }) => (await account.client.get<FileDetail>(`/files/${id}`)).data),
    );
    function findFile(status: FileDetail['status'], context: FileDetail['context']): FileDetail {
      const file = files.find((candidate) => candidate.status === status && candidate.context === context);
      if (!file) throw new Error(`The demo account has no file with status=${status} and context=${context}.`);
      return file;
    }

    await page.goto('/');
    await expect(getText(page, t('common.sync.synced'))).toBeVisible();
    const photoCount = files.reduce((sum, file) => sum + file.photoCount, 0);
    await expect.poll(async () => (await device.readStoredFiles('-thumbnail')).length).toBe(photoCount);
    await use({
      draft: findFile('draft', 'move_in'),
      ready: findFile('ready', 'pick_up'),
      moveOut: findFile('sealed', 'move_out'),
      moveIn: findFile('sealed', 'move_in'),
    });
  },
});
