import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../../dev/scripts/environment';

export const API_HOST = 'api.example.com';

/** Runs a command of the Expo packages in `projectDirectory`, and returns its stdout. */
export async function runExpo(
  projectDirectory: string,
  [executableName = '', ...args]: string[],
  apiUrl = `https://${API_HOST}`,
): Promise<string> {
  const { stdout } = await promisify(execFile)(path.join(ROOT_DIRECTORY, 'node_modules/.bin', executableName), args, {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl },
  });
  return stdout;
}
