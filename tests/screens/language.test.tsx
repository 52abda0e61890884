import { getLocales, type Locale } from 'expo-localization';
import keyValueStore from 'expo-sqlite/kv-store';
import { screen, waitFor } from 'expo-router/testing-library';

import { i18n } from '@/lang';

import { findButton, pressButton, pressOption } from '../support/queries';
import { renderApp, renderSignedOutApp } from '../support/renderApp';
import { getServerFile, listServerFiles } from '../support/testApi';
import { runCleanUps } from '../support/testPhone';
import { createFile, waitUntilIdle } from '../support/workspaces';

const [defaultLocale] = getLocales();

function setSystemLanguage(languageTag: string): void {
  const locale: Locale = { ...defaultLocale, languageTag, languageCode: languageTag.slice(0, 2) };
  jest.mocked(getLocales).mockReturnValue([locale]);
}

beforeEach(async () => {
  setSystemLanguage('en-GB');
  await keyValueStore.clearAsync();
});

it.each([
  ['de-CH', 'Code senden'],
  ['fr-CA', 'Recevoir un code'],
  ['it-IT', 'Send code'],
])('follows the system language %s', async (languageTag, expectedLabel) => {
  setSystemLanguage(languageTag);

  await renderSignedOutApp();

  expect(await findButton(expectedLabel)).toBeOnTheScreen();
});

it('applies the chosen language at once', async () => {
  await renderApp(async () => '/settings');

  await pressOption('radio', 'Deutsch');

  expect(await findButton('Abmelden')).toBeOnTheScreen();
});

it('starts the next launch in the chosen language', async () => {
  await renderApp(async () => '/settings');
  await pressOption('radio', 'Français');
  await runCleanUps();
  await i18n.changeLanguage('en');

  await renderApp(async () => '/new-file');

  // The default title is read once, in the screen's first render.
  expect(await screen.findByDisplayValue('État des lieux d’entrée')).toBeOnTheScreen();
});

it('shows a count of zero in the French singular', async () => {
  setSystemLanguage('fr-FR');

  await renderApp(async (running) => void (await createFile(running)));

  expect(await screen.findByText(/^0 photo ·/)).toBeOnTheScreen();
});

it('sends a file created in German with a German checklist and report language', async () => {
  setSystemLanguage('de-DE');
  const app = await renderApp(async () => '/new-file');

  await pressButton('Anlegen');
  await pressButton('Nein, danke');
  await waitFor(() => expect(app.getPathname()).toMatch(/\/capture$/));
  await waitFor(() => waitUntilIdle(app));

  const [summary] = await listServerFiles(app.account);
  const { language, items } = await getServerFile(app.account, summary?.id ?? '');
  expect(language).toBe('de');
  expect(items[0]).toMatchObject({ zone: 'Zähler', label: 'Stromzähler' });
});
