import type { Page, Route } from '@playwright/test';

import type { FailureReason } from '@/inspection/types';

export type Network = ReturnType<typeof createNetwork>;

/** A method and a glob of the path, such as `PATCH /files/*`. */
type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/** Faults of single endpoints, which `api.setFaults` cannot express. The latest fault of an endpoint applies. */
export function createNetwork(page: Page, apiUrl: string) {
  async function intercept(endpoint: Endpoint, handleRoute: (route: Route) => unknown): Promise<void> {
    const [method, pathGlob] = endpoint.split(' ');
    await page.route(`${apiUrl}${pathGlob}`, (route) =>
      route.request().method() === method ? handleRoute(route) : route.fallback(),
    );
  }

  return {
    intercept,
    refuse: (endpoint: Endpoint, status: number, reason: FailureReason) =>
      intercept(endpoint, (route) => route.fulfill({ status, json: { reason, message: 'Injected refusal' } })),

    /** Holds the requests until the returned function passes them on to any earlier fault, or to the server. */
    async stall(endpoint: Endpoint): Promise<() => void> {
      let release = () => {};
      const released = new Promise<void>((resolve) => (release = resolve));
      await intercept(endpoint, (route) => released.then(() => route.fallback()));
      return release;
    },

    /** Replaces fields of the server's JSON response. */
    override: (endpoint: Endpoint, fields: object) =>
      intercept(endpoint, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
      }),

    async limitThroughput(bytesPerSecond: number): Promise<void> {
      const cdpSession = await page.context().newCDPSession(page);
      await cdpSession.send('Network.enable');
      await cdpSession.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: bytesPerSecond,
        uploadThroughput: bytesPerSecond,
      });
    },

    clearFaults: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
  };
}
