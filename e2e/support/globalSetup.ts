import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { startStaticServer } from './staticServer';

/** Exports the dev entry for the web and serves it, unless `APP_URL` already names a running preview. */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.APP_URL) return;

  const projectDirectory = path.join(ROOT_DIRECTORY, 'dev');
  const expoDirectory = path.join(projectDirectory, '.expo');
  await mkdir(expoDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(expoDirectory, 'export-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    // An export is a release build, which needs an HTTPS address. Each test replaces it with the `apiUrl` switch.
    { cwd: projectDirectory, env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.invalid' } },
  );

  const server = await startStaticServer(outputDirectory);
  process.env.APP_URL = server.url;
  return async () => {
    server.stop();
    await rm(outputDirectory, { recursive: true });
  };
}
