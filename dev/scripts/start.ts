import { type ChildProcess, spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEMO_EMAIL, seedDemoAccount } from '../demo/seedDemoAccount';
import {
  DATA_DIRECTORY,
  DATABASE_URL,
  EXPO_ENVIRONMENT,
  PYTHON_ENVIRONMENT,
  PYTHON_PATH,
  ROOT_DIRECTORY,
} from './environment';
import { waitUntilHealthy } from './network';
import { assertPortIsFree, assertServerPrerequisites, exitWithMessage } from './prerequisites';

const INTERRUPT_GRACE_PERIOD_MS = 1000;

const { values: options } = parseArgs({ options: { phone: { type: 'boolean' }, 'server-only': { type: 'boolean' } } });
const hasApp = !options['server-only'];
const serverPort = Number(process.env.PORT ?? 8000);
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const host = options.phone ? getLanAddress() : '127.0.0.1';
const apiUrl = `http://${host}:${serverPort}`;
const previewUrl = `http://localhost:${metroPort}`;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  return (
    process.env.LAN_ADDRESS ??
    lanAddress ??
    exitWithMessage("This computer has no LAN address. Connect it to the phone's network, or set LAN_ADDRESS.")
  );
}

function startProcess(executablePath: string, args: string[], env: Record<string, string>): ChildProcess {
  return spawn(executablePath, args, { cwd: ROOT_DIRECTORY, env: { ...process.env, ...env }, stdio: 'inherit' });
}

function startServer(): ChildProcess {
  const env = {
    ...PYTHON_ENVIRONMENT,
    APP_URL: previewUrl,
    DATA_DIRECTORY,
    DATABASE_URL,
    HOST: host,
    PORT: String(serverPort),
    PUBLIC_URL: apiUrl,
  };
  return startProcess(PYTHON_PATH, ['-m', 'stand_in_server'], env);
}

function startMetro(): ChildProcess {
  const args = ['start', 'dev', '--go', '--port', String(metroPort), '--host', options.phone ? 'lan' : 'localhost'];
  const env = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host };
  return startProcess(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), args, env);
}

/** Ends every process when one exits or this one is signalled, and then exits. */
function superviseProcesses(children: ChildProcess[]): void {
  const stopAll = () => children.forEach((child) => child.kill('SIGTERM'));
  process.on('SIGTERM', stopAll);
  // Ctrl-C reaches the children directly, and uvicorn aborts its shutdown if SIGTERM comes first.
  process.on('SIGINT', () => setTimeout(stopAll, INTERRUPT_GRACE_PERIOD_MS));

  let runningCount = children.length;
  for (const child of children) {
    child.on('exit', (exitCode) => {
      process.exitCode ||= exitCode ?? 0;
      stopAll();
      if (--runningCount === 0) process.exit();
    });
  }
}

function printInstructions(): void {
  const appLine = options.phone ? `Open in Expo Go:  exp://${host}:${metroPort}` : `Open the app:     ${previewUrl}`;
  console.log(
    [
      '',
      ...(hasApp ? [appLine] : []),
      `API:              ${apiUrl}`,
      `Test logins:      empty@example.com, ${DEMO_EMAIL}`,
      'Sign-in codes are printed here. Ctrl-C stops everything.',
      '',
    ].join('\n'),
  );
}

async function start(): Promise<void> {
  assertServerPrerequisites();
  await assertPortIsFree(serverPort, 'PORT');
  if (hasApp) await assertPortIsFree(metroPort, 'METRO_PORT');

  superviseProcesses(hasApp ? [startServer(), startMetro()] : [startServer()]);
  await waitUntilHealthy(`${apiUrl}/health`);
  await seedDemoAccount(apiUrl, DATA_DIRECTORY).catch((error: unknown) =>
    console.error(`The files of ${DEMO_EMAIL} were not added: ${String(error)}`),
  );
  if (hasApp) await waitUntilHealthy(`${previewUrl}/status`);
  printInstructions();
}

void start();
