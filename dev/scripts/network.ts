import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 180_000;

/** Binds and releases `port`, and returns it. Port 0 yields a free one. Rejects if the port is in use. */
export async function reservePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Resolves once `url` answers with a 2xx status. `signal` ends the wait, for a process that has exited. */
export async function waitUntilHealthy(url: string, signal?: AbortSignal): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  for (;;) {
    try {
      await axios.get(url, { proxy: false, timeout: STARTUP_TIMEOUT_MS });
      return;
    } catch (error) {
      if (signal?.aborted || Date.now() > deadline) throw new Error(`${url} did not become healthy.`, { cause: error });
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
