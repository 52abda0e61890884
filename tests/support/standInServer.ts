import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { DATABASE_URL, PYTHON_ENVIRONMENT, PYTHON_PATH } from '../../dev/scripts/environment';
import { waitUntilHealthy } from '../../dev/scripts/network';

export interface StandInServer {
  url: string;
  /** Returns what the server has written to stdout and stderr. */
  getOutput(): string;
  /** Ends the process, and deletes its database and data directory. */
  stop(): Promise<void>;
}

function createTemporaryDatabaseUrl(): string {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = `/handseal_test_${randomBytes(6).toString('hex')}`;
  return databaseUrl.href;
}

/** Starts the stand-in server on a free port, with a new database on the MySQL server of `DATABASE_URL`. */
export async function startStandInServer(): Promise<StandInServer> {
  const env = {
    ...process.env,
    ...PYTHON_ENVIRONMENT,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: '',
    DATABASE_URL: createTemporaryDatabaseUrl(),
    DATA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'handseal-test-')),
  };

  const serverProcess = spawn(PYTHON_PATH, ['-m', 'stand_in_server'], { env });
  let output = '';
  for (const stream of [serverProcess.stdout, serverProcess.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exitController = new AbortController();
  const exit = once(serverProcess, 'close')
    .catch((error) => (output += error))
    .finally(() => exitController.abort());

  async function stop(): Promise<void> {
    // The data is disposable, and a graceful shutdown would wait for open connections.
    serverProcess.kill('SIGKILL');
    await exit;
    await rm(env.DATA_DIRECTORY, { recursive: true, force: true });
    await promisify(execFile)(PYTHON_PATH, [path.join(__dirname, 'drop_database.py')], { env });
  }

  try {
    const [firstChunk] = await once(serverProcess.stdout, 'data', { signal: exitController.signal });
    const url = /http:\S+/.exec(String(firstChunk))?.[0] ?? '';
    await waitUntilHealthy(`${url}/health`, exitController.signal);
    return { url, getOutput: () => output, stop };
  } catch (error) {
    await Promise.allSettled([stop()]);
    throw new Error(`The stand-in server did not start:\n${output}`, { cause: error });
  }
}
