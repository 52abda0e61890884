import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.jpg': 'image/jpeg',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.wasm': 'application/wasm',
};

/** Serves a single-page app on a free loopback port. */
export async function startStaticServer(directory: string): Promise<{ url: string; stop(): void }> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const requestedPath = path.join(directory, path.normalize(decodeURIComponent(pathname)));
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(directory, 'index.html');
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    // WebAuthn refuses an IP address as the relying party.
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
