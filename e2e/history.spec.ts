import { createFile, getButton } from './support/appSteps';
import { expect, test } from './support/fixtures';

test('the browser’s Back leads from a new file’s Capture to that file', async ({ page, api, device }) => {
  await device.storeSession(await api.signIn());
  await page.goto('/');
  const fileId = await createFile(page, { title: 'Flat 3B' });

  await page.goBack();

  await expect(getButton(page, 'More actions')).toBeVisible();
  await expect(page).toHaveURL(`/files/${fileId}`);
});
