import type { Page } from '@playwright/test';

import type { StoredSession } from '@/services/types';

import { CACHE_NAME } from '../../dev/services/preview/blobStore';
import { SESSION_KEY } from '../../dev/services/preview/sessionStore';
import { getSwitchKey, type Switches } from '../../dev/services/switches';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** Controls what surrounds the app in one browser context: switches, keychain, network and storage. */
export async function createDevice(page: Page, appUrl: string, apiUrl: string) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  /** Before the first navigation, it loads a page of the app's origin that does not start the app. */
  async function writeLocalStorage(key: string, value: unknown): Promise<void> {
    if (!page.url().startsWith(appUrl)) {
      const blankUrl = `${appUrl}/blank`;
      await page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
      await page.goto(blankUrl);
      await page.unroute(blankUrl);
    }
    await page.evaluate((entry) => localStorage.setItem(entry.key, JSON.stringify(entry.value)), { key, value });
  }

  const setSwitch = <Name extends keyof Switches>(name: Name, value: Switches[Name] | null) =>
    writeLocalStorage(getSwitchKey(name), value);
  await setSwitch('apiUrl', apiUrl);

  return {
    page,
    /** `null` restores the default. */
    setSwitch,
    /** Takes effect at the next launch. */
    storeSession: ({ token, user }: StoredSession) => writeLocalStorage(SESSION_KEY, { token, user }),
    /** Airplane mode. Unlike `context.setOffline`, it leaves the app's own files loadable, so the app can restart. */
    async setOffline(isOffline: boolean): Promise<void> {
      const offlineConditions = ['http', 'ws'].map((scheme) => ({
        urlPattern: `${apiUrl.replace('http', scheme)}/*`,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput: -1,
      }));
      await cdpSession.send('Network.enable');
      await cdpSession.send('Network.emulateNetworkConditionsByRule', {
        offline: isOffline,
        matchedNetworkConditions: isOffline ? offlineConditions : [],
      });
      await page.evaluate((eventName) => window.dispatchEvent(new Event(eventName)), isOffline ? 'offline' : 'online');
    },
    /** Returns the files of `FileStorage` whose path contains `pathPart`. */
    async readStoredFiles(pathPart: string): Promise<{ path: string; bytes: Buffer }[]> {
      const files = await page.evaluate(
        async ({ cacheName, pathPart }) => {
          const cache = await caches.open(cacheName);
          const matches = [];
          for (const request of await cache.keys()) {
            const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
            const response = path.includes(pathPart) && (await cache.match(request));
            if (response) matches.push({ path, bytes: new Uint8Array(await response.arrayBuffer()) });
          }
          return matches;
        },
        { cacheName: CACHE_NAME, pathPart },
      );
      return files.map(({ path, bytes }) => ({ path, bytes: Buffer.from(bytes) }));
    },
  };
}
