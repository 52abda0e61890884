import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { DATABASE_URL, PYTHON_PATH } from './environment';
import { reservePort } from './network';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Exits with one line that names what the server lacks, and the fix. */
export function assertServerPrerequisites(): void {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
  const { status } = spawnSync(PYTHON_PATH, [path.join(__dirname, 'check_server_prerequisites.py')], {
    env: { ...process.env, DATABASE_URL },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  await reservePort(port).catch(() => exitWithMessage(`Port ${port} is in use. Set ${variableName} to another port.`));
}
